// Turns what capnweb delivers into the plain functions, promises and AppErrors of `Remote`.
//
// A stub is disposed when its wrapper is garbage collected. That alone would leak, because a
// listener and its channel refer to each other across the socket. So a listener's stubs are also
// disposed after its last call: `onClose`, `onDisconnect`, or the `close()` of what it listens to.
import {
  AppError,
  type ErrorCode,
  type ErrorParams,
} from '../../src/utils/errors';
import {
  isFunction,
  isPlainObject,
  mapLeaves,
  type UnknownFunction,
} from '../standIns/mapLeaves';

interface Stub extends Disposable {
  (
    ...args: unknown[]
  ): PromiseLike<Partial<Disposable> | undefined> & Disposable;
  dup(): Stub;
}

const FINAL_CALLBACK_NAMES = ['onClose', 'onDisconnect'];

const collectedWrappers = new FinalizationRegistry<Stub>(stub =>
  stub[Symbol.dispose](),
);

/** An error's own properties cross the socket, but its class does not. */
function reviveError(value: unknown): unknown {
  return value instanceof Error && 'code' in value && 'params' in value
    ? new AppError(
        value.code as ErrorCode,
        value.message,
        value.params as ErrorParams,
      )
    : value;
}

export async function callStub(stub: unknown, args: unknown[] = []) {
  const call = (stub as Stub)(...exportFunctions(args));
  try {
    const result = await call;
    const { imported } = importStubs<unknown>(result);
    result?.[Symbol.dispose]?.();
    return imported;
  } catch (error) {
    throw reviveError(error);
  } finally {
    call[Symbol.dispose]();
  }
}

function wrapStub(stub: Stub): UnknownFunction {
  const wrapper = (...args: unknown[]) => callStub(stub, args);
  collectedWrappers.register(wrapper, stub, stub);
  return wrapper;
}

function importStubs<Value>(value: Value) {
  const stubs: Stub[] = [];
  const imported = mapLeaves(value, leaf => {
    if (!isFunction(leaf)) {
      return reviveError(leaf);
    }
    // capnweb disposes the original along with the message that carried it.
    const stub = (leaf as Stub).dup();
    stubs.push(stub);
    return wrapStub(stub);
  });
  return { imported, stubs };
}

/** Imports a call's arguments. After `release`, their callbacks do nothing. */
function importArguments(rawArgs: unknown[]) {
  const { imported, stubs } = importStubs(rawArgs);
  const callbackNames: string[] = [];

  function release(): void {
    for (const stub of stubs.splice(0)) {
      collectedWrappers.unregister(stub);
      stub[Symbol.dispose]();
    }
  }

  const args = mapLeaves(imported, (leaf, name) => {
    if (!isFunction(leaf)) {
      return leaf;
    }
    callbackNames.push(name);
    return (...callbackArgs: unknown[]) => {
      const result = stubs.length > 0 ? leaf(...callbackArgs) : undefined;
      if (FINAL_CALLBACK_NAMES.includes(name)) {
        release();
      }
      return result;
    };
  });
  return { args, callbackNames, release };
}

function exportFunction(target: UnknownFunction): UnknownFunction {
  return async (...rawArgs) => {
    const { args, callbackNames, release } = importArguments(rawArgs);
    const result = await target(...args);
    if (
      !isPlainObject(result) ||
      !isFunction(result.close) ||
      callbackNames.includes('onClose')
    ) {
      return exportFunctions(result);
    }
    const { close } = result;
    return exportFunctions({
      ...result,
      close: (...closeArgs: unknown[]) =>
        Promise.resolve(close(...closeArgs)).finally(release),
    });
  };
}

/** Wraps each function in `value`, so that it receives plain arguments from the peer. */
export function exportFunctions<Value>(value: Value): Value {
  return mapLeaves(value, leaf =>
    isFunction(leaf) ? exportFunction(leaf) : leaf,
  );
}
