import type { Unsubscribe } from './emitter';

export function subscribeToStores(
  stores: { subscribe(listener: () => void): Unsubscribe }[],
  listener: () => void,
): Unsubscribe {
  const unsubscribes = stores.map(store => store.subscribe(listener));
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
