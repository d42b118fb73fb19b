// react-native-tcp-socket's TLS is not used: on Android it does not verify the hostname.
const { createUnavailableFunction } = require('./createUnavailableFunction');

module.exports = {
  TLSSocket: class TLSSocket {},
  connect: createUnavailableFunction('tls.connect'),
  createSecureContext: createUnavailableFunction('tls.createSecureContext'),
};
