// Entry points import this first: libraries read these globals while they load.
import '../../../polyfills/globals';
import { install as installQuickCrypto } from 'react-native-quick-crypto';

installQuickCrypto();
