import type { Remote } from '../../src/platform/remote/Remote';
import {
  isFunction,
  isPlainObject,
  mapLeaves,
  type UnknownFunction,
} from './mapLeaves';

/** What a terminated app gets from every call: its code never continues. */
export const neverSettle = () => new Promise<never>(() => undefined);

/**
 * Ties connections to one run of the app. `terminate` does what the OS does to a killed process:
 * its sockets close, and none of its callbacks or pending calls complete.
 */
export function createRemoteScope(unscopedRemote: Remote) {
  /** The `close` method of each open connection. Channels close with their connection. */
  const closeMethods = new Set<UnknownFunction>();
  let isTerminated = false;

  async function closeConnections(): Promise<void> {
    const closings = [...closeMethods].map(async close => close());
    closeMethods.clear();
    await Promise.allSettled(closings);
  }

  function guardFunctions<Value>(value: Value, isRoot = false): Value {
    return mapLeaves(value, leaf =>
      isFunction(leaf) ? guardFunction(leaf, isRoot) : leaf,
    );
  }

  function guardFunction(target: UnknownFunction, isRoot: boolean) {
    function handleResult(result: unknown) {
      if (isRoot && isPlainObject(result) && isFunction(result.close)) {
        closeMethods.add(result.close);
      }
      return isTerminated
        ? closeConnections().then(neverSettle)
        : guardFunctions(result);
    }
    const handleError = (error: unknown) =>
      isTerminated ? neverSettle() : Promise.reject(error);

    return (...args: unknown[]) => {
      if (isTerminated) {
        return neverSettle();
      }
      closeMethods.delete(target);
      const result = target(...guardFunctions(args));
      return Promise.resolve(result).then(handleResult, handleError);
    };
  }

  return {
    remote: guardFunctions(unscopedRemote, true),
    terminate(): Promise<void> {
      isTerminated = true;
      return closeConnections();
    },
  };
}
