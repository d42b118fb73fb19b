import { appendFileSync, existsSync } from 'node:fs';
import path from 'node:path';
import {
  createPracticeAccount,
  findSystemProgram,
  type AccountOptions,
  type PracticeAccount,
} from './practiceAccount';
import { createPracticeProject } from './practiceProject';
import { LOOPBACK_ADDRESS } from './support/ports';
import { runUnprivileged } from './support/unprivileged';

export type KeyType = 'ed25519' | 'ecdsa' | 'rsa';
export type SshAccount = Awaited<ReturnType<typeof addSshLogin>>;

export function runSshKeygen(
  account: PracticeAccount,
  args: string[],
): Promise<string> {
  const program = findSystemProgram('ssh-keygen', 'openssh-client');
  return runUnprivileged(program, args, {
    environment: account.nssEnvironment,
  });
}

/** Generates `keyPath` and `keyPath.pub`, unless they exist. */
export async function ensureKeyPair(
  account: PracticeAccount,
  keyPath: string,
  type: KeyType,
): Promise<void> {
  if (!existsSync(keyPath)) {
    // RSA's default of 3072 bits takes seconds on a loaded machine.
    const size = type === 'rsa' ? ['-b', '2048'] : [];
    const output = ['-f', keyPath, '-N', '', '-C', 'practice'];
    await runSshKeygen(account, ['-q', '-t', type, ...size, ...output]);
  }
}

async function addSshLogin(account: PracticeAccount) {
  const privateKeyPath = path.join(account.directory, 'id_ed25519');
  await ensureKeyPair(account, privateKeyPath, 'ed25519');
  const publicKey = account.readFile(`${privateKeyPath}.pub`).trim();
  const authorizedKeysPath = account.resolvePath('.ssh/authorized_keys');
  if (!existsSync(authorizedKeysPath)) {
    account.writeFile(authorizedKeysPath, `${publicKey}\n`, 0o600);
    // Dropbear refuses keys in group-writable directories, which a umask of 002 creates.
    await account.runCommand('chmod go-w . .ssh');
  }
  return {
    ...account,
    hostname: LOOPBACK_ADDRESS,
    projectDirectory: await createPracticeProject(account),
    privateKeyPath,
    privateKey: account.readFile(privateKeyPath),
    publicKey,
    authorizePublicKey: (line: string) =>
      appendFileSync(authorizedKeysPath, `${line.trim()}\n`),
  };
}

/** Creates an account with a key login and a project, and removes it if `startServer` fails. */
export async function startWithSshAccount<Server>(
  options: AccountOptions,
  startServer: (account: SshAccount) => Promise<Server>,
): Promise<SshAccount & Server> {
  const account = await createPracticeAccount(options);
  try {
    const sshAccount = await addSshLogin(account);
    return { ...sshAccount, ...(await startServer(sshAccount)) };
  } catch (error) {
    await account.remove();
    throw error;
  }
}
