// The globals that the app and its libraries use and Hermes lacks, except `crypto`.
const { TextDecoder } = require('@exodus/bytes/encoding-lite.js');
const { setupURLPolyfill } = require('react-native-url-polyfill');
const { Buffer } = require('./buffer');

Object.assign(globalThis, { Buffer, TextDecoder });
require('./process');
require('intl-pluralrules');
// React Native's own URL finds no hostname in `ssh://host`.
setupURLPolyfill();
