import type { Remote } from '../platform/remote/Remote';
import { connectFtp } from './ftp/connectFtp';
import { generateKeyPair, importKeyPair } from './keys/keyPairs';
import { connectDatabase } from './sql/connectDatabase';
import { createSshClient } from './ssh/createSshClient';
import { DEFAULT_SSH_TIMEOUTS, type SshTimeouts } from './ssh/timeouts';
import { connectTcp } from './tcp';

export function createRemote(sshTimeouts: Partial<SshTimeouts> = {}): Remote {
  const timeouts = { ...DEFAULT_SSH_TIMEOUTS, ...sshTimeouts };
  return {
    createSshClient: async (options, listener) =>
      createSshClient({ openStream: connectTcp, timeouts, options, listener }),
    connectFtp,
    connectDatabase: options => connectDatabase(connectTcp, options),
    generateKeyPair,
    importKeyPair,
  };
}
