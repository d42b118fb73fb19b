import type { AnyAuthMethod, AuthenticationType, Prompt } from 'ssh2';
import type { SshListener, SshOptions } from '../../platform/remote/ssh';
import { AppError, type ErrorCode } from '../../utils/errors';
import { formatAddress } from '../../utils/formatAddress';

/** OpenSSH's default for NumberOfPasswordPrompts. */
const MAX_REJECTIONS = 3;

const PASSWORD_PATTERN = /\b(password|contraseña|passwort|mot de passe|senha)/i;
const OTHER_SECRET_PATTERN =
  /\b(one[- ]time|t?otp|oath|token|code|código|uso|unique|new|nueva|neues|nouveau|nova|again|retype)\b/i;

/** Whether a keyboard-interactive prompt asks for the account's current password. */
export function isPasswordPrompt({ prompt, echo }: Prompt): boolean {
  const textWithoutAccount = prompt.replace(/\S+@\S+/g, '');
  return (
    !echo &&
    PASSWORD_PATTERN.test(textWithoutAccount) &&
    !OTHER_SECRET_PATTERN.test(textWithoutAccount)
  );
}

interface Dependencies {
  options: SshOptions;
  listener: SshListener;
  /** Suspends the login timeout until `answer` settles. Rejects if it is `null`. */
  waitForAnswer<Answer>(answer: Promise<Answer | null>): Promise<Answer>;
  onError(error: unknown): void;
}

interface Attempt {
  type: AuthenticationType;
  /** Made before the server had listed its methods. */
  isSpeculative: boolean;
  sentPassword: boolean;
  sentAnswers: boolean;
}

/** Chooses each authentication request of one login. */
export class Authenticator {
  private attempt: Attempt = {
    type: 'none',
    isSpeculative: true,
    sentPassword: false,
    sentAnswers: false,
  };
  private password: string | null = null;
  private wasPasswordRejected = false;
  private wereAnswersRejected = false;
  private isInteractiveUsable = true;
  private isKeyUnused: boolean;
  private rejectionCount = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.isKeyUnused = dependencies.options.authMethod === 'key';
  }

  /** `allowedMethods` is `null` before the first request. Rejects when nothing is left to try. */
  async getNextMethod(
    allowedMethods: AuthenticationType[] | null,
    isPartialSuccess: boolean,
  ): Promise<AnyAuthMethod> {
    if (isPartialSuccess) {
      this.isKeyUnused &&= this.attempt.type !== 'publickey';
    } else if (allowedMethods) {
      this.recordRejection(allowedMethods);
    }
    const type = allowedMethods
      ? this.selectNextType(allowedMethods)
      : this.selectFirstType();
    this.attempt = {
      type,
      isSpeculative: !allowedMethods,
      sentPassword: false,
      sentAnswers: false,
    };

    const { options, listener, waitForAnswer, onError } = this.dependencies;
    const { username } = options;
    switch (type) {
      case 'none':
        return { type, username };
      case 'publickey':
        return {
          type,
          username,
          key: await waitForAnswer(listener.getPrivateKey()),
        };
      case 'password':
        return { type, username, password: await this.getPassword() };
      case 'keyboard-interactive':
        return {
          type,
          username,
          prompt: (name, instructions, _language, prompts, sendAnswers) => {
            this.answerPrompts(name, instructions, prompts)
              .then(sendAnswers)
              .catch(onError);
          },
        };
    }
  }

  private selectFirstType() {
    const { authMethod, isPasswordSufficient } = this.dependencies.options;
    if (authMethod === 'key') {
      return 'publickey';
    }
    return isPasswordSufficient ? 'password' : 'none';
  }

  private selectNextType(allowedMethods: AuthenticationType[]) {
    if (this.isKeyUnused && allowedMethods.includes('publickey')) {
      return 'publickey';
    }
    // Preferred, because the `password` method always fails where PAM also requires a code.
    if (
      this.isInteractiveUsable &&
      allowedMethods.includes('keyboard-interactive')
    ) {
      return 'keyboard-interactive';
    }
    if (allowedMethods.includes('password')) {
      return 'password';
    }
    const needsKey =
      this.dependencies.options.authMethod === 'password' &&
      allowedMethods.includes('publickey');
    throw this.createError(needsKey ? 'serverRequiresKey' : 'loginRejected');
  }

  private recordRejection(allowedMethods: AuthenticationType[]): void {
    const { type, isSpeculative, sentPassword, sentAnswers } = this.attempt;
    if (type === 'publickey' && allowedMethods.includes(type)) {
      throw this.createError('keyRejected');
    }
    const mayBeWrongMethod =
      !allowedMethods.includes(type) ||
      allowedMethods.includes('keyboard-interactive');
    if (isSpeculative && mayBeWrongMethod) {
      return;
    }
    if (!sentPassword && !sentAnswers) {
      // The server lists keyboard-interactive but has no question to ask.
      this.isInteractiveUsable = false;
      return;
    }
    this.rejectionCount += 1;
    if (this.rejectionCount >= MAX_REJECTIONS) {
      throw this.createError(sentAnswers ? 'loginRejected' : 'wrongPassword');
    }
    // The server does not say whether the password or the code was wrong. The code is suspected first.
    if (sentPassword && (!sentAnswers || this.wereAnswersRejected)) {
      this.password = null;
      this.wasPasswordRejected = true;
    }
    this.wereAnswersRejected = sentAnswers;
  }

  private async getPassword(): Promise<string> {
    const { listener, waitForAnswer } = this.dependencies;
    this.password ??= await waitForAnswer(
      listener.getPassword(this.wasPasswordRejected),
    );
    this.attempt.sentPassword = true;
    return this.password;
  }

  private async answerPrompts(
    name: string,
    instructions: string,
    prompts: Prompt[],
  ): Promise<string[]> {
    const { listener, waitForAnswer } = this.dependencies;
    const passwordIndex = this.attempt.sentPassword
      ? -1
      : prompts.findIndex(isPasswordPrompt);
    const password = passwordIndex < 0 ? null : await this.getPassword();
    const userPrompts = prompts
      .filter((_prompt, index) => index !== passwordIndex)
      .map(({ prompt, echo = false }) => ({ text: prompt, echo }));

    const answers: string[] = [];
    if (userPrompts.length > 0) {
      const challenge = {
        name,
        instructions,
        prompts: userPrompts,
        wasRejected: this.wereAnswersRejected,
      };
      answers.push(
        ...(await waitForAnswer(listener.answerChallenge(challenge))),
      );
      this.attempt.sentAnswers = true;
    }
    if (password !== null) {
      answers.splice(passwordIndex, 0, password);
    }
    return answers;
  }

  private createError(code: ErrorCode): AppError {
    const { options } = this.dependencies;
    return new AppError(
      code,
      `Authentication failed after method "${this.attempt.type}"`,
      {
        username: options.username,
        address: formatAddress(options),
      },
    );
  }
}
