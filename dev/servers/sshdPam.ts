import { randomInt } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { PracticeAccount } from './practiceAccount';
import { findLibrary } from './support/programs';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

/** Scratch codes, not TOTPs: one login accepts each, however late it is entered. */
export function generateOneTimeCodes(): string[] {
  return Array.from({ length: 100 }, () => String(randomInt(1e7, 1e8)));
}

function configureOneTimeCodes(
  account: PracticeAccount,
  codes: string[],
): string {
  const modulePath = findLibrary(
    'security/pam_google_authenticator.so',
    'libpam-google-authenticator',
  );
  const secret = Array.from(
    { length: 32 },
    () => BASE32_ALPHABET[randomInt(BASE32_ALPHABET.length)],
  ).join('');
  const codesPath = account.writeFile(
    path.join(account.directory, 'one-time-codes'),
    [secret, '" TOTP_AUTH', ...codes, ''].join('\n'),
    0o600,
  );
  return `auth required ${modulePath} secret=${codesPath}`;
}

/** Writes a private PAM stack for keyboard-interactive logins. Returns sshd's environment. */
export function configurePam(
  account: PracticeAccount,
  oneTimeCodes: string[],
): Record<string, string> {
  const wrapperPath = findLibrary('libpam_wrapper.so', 'libpam-wrapper');
  const modulePath = findLibrary('pam_wrapper/pam_matrix.so', 'libpam-wrapper');
  const passwordsPath = account.writeFile(
    path.join(account.directory, 'pam-passwords'),
    `${account.username}:${account.password}:sshd\n`,
  );
  const rules = [
    `auth requisite ${modulePath} passdb=${passwordsPath}`,
    ...(oneTimeCodes.length > 0
      ? [configureOneTimeCodes(account, oneTimeCodes)]
      : []),
    'account required pam_permit.so',
    'session required pam_permit.so',
  ];
  const serviceDirectory = path.join(account.directory, 'pam.d');
  account.writeFile(`${serviceDirectory}/sshd`, `${rules.join('\n')}\n`);
  account.writeFile(`${serviceDirectory}/other`, 'auth required pam_deny.so\n');
  return {
    ...account.nssEnvironment,
    LD_PRELOAD: `${wrapperPath}:${account.nssEnvironment.LD_PRELOAD}`,
    PAM_WRAPPER: '1',
    PAM_WRAPPER_SERVICE_DIR: serviceDirectory,
  };
}

/** pam_wrapper copies the stack to /tmp/pam.X for each process, and sshd exits without cleanup. */
export function removePamCopies(account: PracticeAccount): void {
  const names = fs.readdirSync('/tmp').filter(name => name.startsWith('pam.'));
  for (const name of names) {
    try {
      if (fs.readFileSync(`/tmp/${name}/sshd`).includes(account.directory)) {
        fs.rmSync(`/tmp/${name}`, { recursive: true });
      }
    } catch {
      // The copy belongs to another user or program.
    }
  }
}
