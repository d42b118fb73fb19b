import type { HostKey, InteractiveChallenge } from '../../platform/remote/ssh';
import type { HostService } from '../hosts/createHostService';
import { isSameEndpoint } from '../hosts/createPasswordStore';
import type { Host } from '../hosts/hostSchema';
import type { KeyService } from '../keys/createKeyService';
import type { SecretService } from '../secrets/createSecretService';
import { ignoreUnreadableSecret } from '../secrets/ignoreUnreadableSecret';
import type { LoginMemory } from './createLoginMemory';
import type { PromptAnswer } from './createPromptQueue';
import type { LoginPrompter } from './LoginPrompter';

export interface CredentialSources {
  hosts: HostService;
  keys: KeyService;
  secrets: SecretService;
  memory: LoginMemory;
}

/** What the user entered for a login that the server accepted. */
export interface AcceptedAnswers {
  password?: string;
  keyId?: string;
}

/** The keys on this device that `host` is set to use, best first. */
export function listLoginKeyIds(
  { keys, memory }: Pick<CredentialSources, 'keys' | 'memory'>,
  host: Host,
): string[] {
  const keyIds =
    host.authMethod === 'key'
      ? [host.keyId, memory.getHints(host.id).fallbackKeyId]
      : [];
  return keyIds.filter((keyId): keyId is string =>
    Boolean(keyId && keys.collection.getRecord(keyId)),
  );
}

/** Answers one login's questions from storage where it can, and otherwise asks the user. */
export class LoginCredentials {
  private passwordAnswer: PromptAnswer<'password'> | null;
  private keyAnswer: PromptAnswer<'missingKey'> | null;
  private savedPassword: string | undefined;
  private wasChallenged = false;

  constructor(
    private readonly sources: CredentialSources,
    private readonly host: Host,
    private readonly prompter: LoginPrompter,
    { password, keyId }: AcceptedAnswers = {},
  ) {
    this.passwordAnswer =
      password === undefined ? null : { password, shouldSave: false };
    this.keyAnswer = keyId === undefined ? null : { keyId, shouldSave: false };
  }

  async verifyHostKey(hostKey: HostKey): Promise<boolean> {
    const { memory } = this.sources;
    const trustedKey = memory.getTrustedKey(this.host);
    if (trustedKey?.fingerprintSha256 === hostKey.fingerprintSha256) {
      return true;
    }
    const isTrusted = trustedKey
      ? await this.prompter.askUser(
          'changedHostKey',
          { hostKey, trustedKey },
          'hostKeyChanged',
        )
      : await this.prompter.askUser(
          'unknownHostKey',
          { hostKey },
          'hostKeyNotTrusted',
        );
    if (!isTrusted) {
      return false;
    }
    await memory.trustKey(this.host, hostKey);
    return true;
  }

  async getPassword(wasRejected: boolean): Promise<string | null> {
    const knownAnswer = wasRejected
      ? undefined
      : (this.passwordAnswer ?? (await this.loadSavedPassword()));
    this.passwordAnswer =
      knownAnswer === undefined
        ? await this.prompter.askUser(
            'password',
            { wasRejected },
            wasRejected ? 'wrongPassword' : 'loginCancelled',
          )
        : knownAnswer;
    return this.passwordAnswer?.password ?? null;
  }

  async getPrivateKey(): Promise<string | null> {
    const keyIds = this.keyAnswer
      ? [this.keyAnswer.keyId]
      : listLoginKeyIds(this.sources, this.host);
    for (const keyId of keyIds) {
      const privateKey = await this.sources.secrets
        .getSecret('privateKey', keyId)
        .catch(ignoreUnreadableSecret);
      if (privateKey) {
        return privateKey;
      }
    }
    const isChosenKeyLost = this.keyAnswer !== null;
    this.keyAnswer = await this.prompter.askUser(
      'missingKey',
      { isChosenKeyLost },
      'keyMissing',
    );
    return this.keyAnswer && this.getPrivateKey();
  }

  answerChallenge(challenge: InteractiveChallenge): Promise<string[] | null> {
    this.wasChallenged = true;
    return this.prompter.askUser('challenge', { challenge });
  }

  /** The answers that the user chose not to save, which a reconnect would otherwise ask for again. */
  getUnsavedAnswers(): AcceptedAnswers {
    const { passwordAnswer, keyAnswer } = this;
    const isPasswordSaved =
      passwordAnswer?.shouldSave ||
      passwordAnswer?.password === this.savedPassword;
    return {
      password: isPasswordSaved ? undefined : passwordAnswer?.password,
      keyId: keyAnswer?.shouldSave ? undefined : keyAnswer?.keyId,
    };
  }

  /** Call once the server has accepted the login, so that a wrong answer is never saved. */
  async saveAcceptedAnswers(): Promise<void> {
    const { hosts, memory } = this.sources;
    const { host, passwordAnswer, keyAnswer } = this;
    if (passwordAnswer?.shouldSave) {
      await hosts.passwords.savePassword(host, passwordAnswer.password);
    }
    if (keyAnswer?.shouldSave) {
      await memory.updateHints(host.id, { fallbackKeyId: keyAnswer.keyId });
    }
    const isPasswordSufficient = passwordAnswer !== null && !this.wasChallenged;
    if (
      isPasswordSufficient !==
      Boolean(memory.getHints(host.id).isPasswordSufficient)
    ) {
      await memory.updateHints(host.id, { isPasswordSufficient });
    }
  }

  /** Resolves to `undefined` when the user has to type one, and to `null` when they cancel. */
  private async loadSavedPassword(): Promise<
    PromptAnswer<'password'> | null | undefined
  > {
    const saved = await this.sources.hosts.passwords
      .getPassword(this.host.id)
      .catch(ignoreUnreadableSecret);
    if (!saved) {
      return undefined;
    }
    const { password, endpoint } = saved;
    this.savedPassword = password;
    if (isSameEndpoint(endpoint, this.host)) {
      return { password, shouldSave: false };
    }
    const choice = await this.prompter.askUser('changedEndpoint', {
      savedEndpoint: endpoint,
    });
    if (choice === null) {
      return null;
    }
    return choice === 'sendSaved' ? { password, shouldSave: true } : undefined;
  }
}
