import nodeCrypto from 'node:crypto';
import { EventEmitter } from 'node:events';
import path from 'node:path';
import vm from 'node:vm';
import { build } from 'esbuild';
import { findPolyfill } from '../../../polyfills/moduleMap';
import type { Remote } from '../../../src/platform/remote/Remote';
import { createNativeSockets } from './nativeSockets';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

const polyfillPlugin = {
  name: 'polyfills',
  setup({ onResolve, resolve }) {
    onResolve({ filter: /./ }, ({ path: moduleName, kind, pluginData }) => {
      const polyfill = findPolyfill(moduleName);
      return polyfill && pluginData !== 'resolved'
        ? resolve(polyfill, {
            kind,
            resolveDir: PROJECT_DIRECTORY,
            pluginData: 'resolved',
          })
        : undefined;
    });
  },
};

export async function bundleRemote(): Promise<vm.Script> {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        require('./polyfills/globals');
        globalThis.remote = require('./src/remote/createRemote').createRemote();`,
      resolveDir: PROJECT_DIRECTORY,
    },
    bundle: true,
    write: false,
    logLevel: 'error',
    external: ['react-native'],
    plugins: [polyfillPlugin],
  });
  return new vm.Script(outputFiles[0].text);
}

/** Makes Node's crypto return the phone's Buffer, as react-native-quick-crypto does. */
function convertBuffers(value, context) {
  if (Buffer.isBuffer(value)) {
    return context.Buffer.from(value);
  }
  if (
    typeof value !== 'object' ||
    value === null ||
    Array.isArray(value) ||
    ArrayBuffer.isView(value)
  ) {
    return value;
  }
  return new Proxy(value, {
    get(target, name) {
      const member = target[name];
      if (typeof member === 'function') {
        return (...args) => convertBuffers(member.apply(target, args), context);
      }
      return name === 'publicKey' ? convertBuffers(member, context) : member;
    },
  });
}

/** Runs the bundle with React Native's globals and none of Node's. */
export function startPhoneRuntime(script: vm.Script, os: 'android' | 'ios') {
  // The listener keeps EventEmitter from throwing an `error` event that no socket claims.
  const events = new EventEmitter().setMaxListeners(0).on('error', () => {});
  const sockets = createNativeSockets(os, events);
  const quickBase64 = {
    base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: text =>
      new Uint8Array(Buffer.from(text, 'base64')).buffer,
  };
  const reactNative = {
    Platform: { OS: os },
    NativeModules: { TcpSockets: sockets },
    TurboModuleRegistry: { getEnforcing: () => quickBase64 },
    NativeEventEmitter: class {
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      }
    },
  };
  const context = vm.createContext({
    require: () => reactNative,
    module: {},
    process: { env: {} },
    setTimeout: (...args) => Number(setTimeout(...args)),
    setInterval: (...args) => Number(setInterval(...args)),
    setImmediate: (callback, ...args) =>
      queueMicrotask(() => callback(...args)),
    clearTimeout,
    clearInterval,
    queueMicrotask,
    AbortController,
    AbortSignal,
    TextEncoder,
    // esbuild picks the TextDecoder polyfill's browser build, which wraps the engine's.
    TextDecoder,
    console,
    performance,
  });
  vm.runInContext('var self = this, global = this;', context);
  context.crypto = convertBuffers(
    {
      ...nodeCrypto,
      getRandomValues: bytes => nodeCrypto.randomFillSync(bytes),
    },
    context,
  );
  script.runInContext(context);
  return {
    remote: context.remote as Remote,
    getOpenSocketCount: sockets.getOpenCount,
  };
}
