import type { TFunction } from 'i18next';
import type { CliStatus } from '../../../agents/types';

export function describeInstallation(
  t: TFunction,
  { version, startupError }: CliStatus,
): string {
  if (version) {
    return t('chat.setup.version', { version });
  }
  return startupError
    ? t('chat.setup.cannotStart')
    : t('chat.setup.notInstalled');
}

export function describeCredentials(
  t: TFunction,
  { usesApiKey, isSignedIn }: CliStatus,
): string {
  if (usesApiKey) {
    return t('chat.setup.usesApiKey');
  }
  return isSignedIn ? t('chat.setup.signedIn') : t('chat.setup.notSignedIn');
}

export function describeCli(t: TFunction, cli: CliStatus): string {
  const installation = describeInstallation(t, cli);
  return cli.version
    ? `${installation} · ${describeCredentials(t, cli)}`
    : installation;
}
