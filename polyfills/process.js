// React Native's `process` has only `env`.
globalThis.process.nextTick = (callback, ...args) =>
  queueMicrotask(() => callback(...args));

module.exports = globalThis.process;
