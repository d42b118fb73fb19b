export type UnknownFunction = (...args: unknown[]) => unknown;

export function isFunction(value: unknown): value is UnknownFunction {
  return typeof value === 'function';
}

export function isPlainObject(
  value: unknown,
): value is Record<string, unknown> {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  // Not compared with Object.prototype, which differs between Jest's realm and Node's.
  const prototype = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

/** Copies nested arrays and plain objects, replacing every other value with `mapLeaf`'s result. */
export function mapLeaves<Value>(
  value: Value,
  mapLeaf: (leaf: unknown, key: string) => unknown,
  key = '',
): Value {
  if (Array.isArray(value)) {
    return value.map(item => mapLeaves(item, mapLeaf)) as Value;
  }
  if (isPlainObject(value)) {
    const entries = Object.entries(value).map(([name, item]) => [
      name,
      mapLeaves(item, mapLeaf, name),
    ]);
    return Object.fromEntries(entries);
  }
  return mapLeaf(value, key) as Value;
}
