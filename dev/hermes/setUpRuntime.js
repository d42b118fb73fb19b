// Gives the bare Hermes command line what React Native and its native modules give the app.
const {
  AbortController,
  AbortSignal,
} = require('abort-controller/dist/abort-controller');

const nativeModules = {
  PlatformConstants: { getConstants: () => ({}) },
};

// The command line runs a timer at once whatever its delay, which would trip every timeout.
const ignoreTimer = () => 0;

Object.assign(globalThis, {
  self: globalThis,
  process: { env: {} },
  Intl: {},
  nativeModuleProxy: nativeModules,
  queueMicrotask: setImmediate,
  setTimeout: ignoreTimer,
  clearTimeout: ignoreTimer,
  setInterval: ignoreTimer,
  clearInterval: ignoreTimer,
  AbortController,
  AbortSignal,
  TextEncoder: require('@exodus/bytes/encoding-lite.js').TextEncoder,
});

const { fromBase64, toBase64 } = require('@exodus/bytes/base64.js');

nativeModules.QuickBase64 = {
  base64FromArrayBuffer: buffer => toBase64(new Uint8Array(buffer)),
  base64ToArrayBuffer: text => Uint8Array.from(fromBase64(text)).buffer,
};
nativeModules.TcpSockets = require('./memorySockets').memorySockets;
require('../../polyfills/globals');
Object.assign(globalThis, { crypto: require('./nobleCrypto').nobleCrypto });
