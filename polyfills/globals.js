// The globals that the app and its libraries use and Hermes lacks, except `crypto`.
const { TextDecoder } = require('@exodus/bytes/encoding-lite.js');

globalThis.TextDecoder = TextDecoder;
globalThis.Buffer = require('./buffer').Buffer;
require('./process');
require('intl-pluralrules');
// React Native's own URL finds no hostname in `ssh://host`.
require('react-native-url-polyfill').setupURLPolyfill();
