import { AppError, type ErrorCode } from '../../utils/errors';
import { formatAddress } from '../../utils/formatAddress';
import { containsLink } from '../../utils/splitLinks';
import type { Host } from '../hosts/hostSchema';
import type {
  PromptAnswer,
  PromptDetails,
  PromptKind,
  PromptQueue,
} from './createPromptQueue';
import { onAbort, type LoginRequest } from './Login';

/** A login that completes sooner was not waiting for its banner's link to be opened. */
const WEB_APPROVAL_DELAY_MS = 1_500;
const MAX_BANNER_LENGTH = 8_192;
/** ANSI sequences, and control characters other than tab and line feed. */
const CONTROL_PATTERN =
  /\x1b\[[0-?]*[ -/]*[@-~]|[\x00-\x08\x0b-\x1f\x7f-\x9f]/g;

/** Puts one login's questions and banner in the prompt queue. */
export class LoginPrompter {
  private banner = '';
  private errorCode: ErrorCode | null = null;
  private openQuestion: {
    kind: PromptKind;
    controller: AbortController;
    answer: Promise<unknown>;
  } | null = null;
  private cancelLogin = () => {};
  private hideWebApproval = () => {};

  constructor(
    private readonly queue: PromptQueue,
    private readonly host: Host,
    private readonly request: LoginRequest,
  ) {}

  /** Resolves to `null` if there is no answer. A cancellation is then reported as `cancelCode`. */
  async askUser<Kind extends PromptKind>(
    kind: Kind,
    details: PromptDetails<Kind>,
    cancelCode: ErrorCode = 'loginCancelled',
  ): Promise<PromptAnswer<Kind> | null> {
    this.hideWebApproval();
    if (!this.request.isInteractive()) {
      this.errorCode = 'loginNeedsInput';
      return null;
    }
    const { host, banner } = this;
    const controller = new AbortController();
    onAbort(this.request.signal, () => controller.abort());
    const pendingAnswer = this.queue.enqueuePrompt(
      kind,
      { ...details, host, banner },
      controller.signal,
    );
    this.openQuestion = { kind, controller, answer: pendingAnswer };
    const answer = await pendingAnswer;
    this.openQuestion = null;
    if (answer !== null) {
      this.scheduleWebApproval();
    } else if (!controller.signal.aborted) {
      this.errorCode = cancelCode;
    }
    return answer;
  }

  /** Call when the connection has failed. Resolves to whether the user then answered an open question. */
  async waitForOpenQuestion(): Promise<boolean> {
    const question = this.openQuestion;
    // The answer to a challenge is valid only on the connection that sent it.
    if (question?.kind === 'challenge') {
      question.controller.abort();
    }
    return question !== null && (await question.answer) !== null;
  }

  /** Returns and clears the reason why a question went unanswered. */
  takeError(): AppError | null {
    const { errorCode, host } = this;
    this.errorCode = null;
    const params = { username: host.username, address: formatAddress(host) };
    return (
      errorCode &&
      new AppError(
        errorCode,
        `The login ended at a prompt: ${errorCode}`,
        params,
      )
    );
  }

  appendBanner(text: string, cancelLogin: () => void): void {
    this.banner = (this.banner + text.replace(CONTROL_PATTERN, '')).slice(
      -MAX_BANNER_LENGTH,
    );
    this.cancelLogin = cancelLogin;
    this.scheduleWebApproval();
  }

  /** Returns and clears the banner. Call when its connection has logged in or failed. */
  takeBanner(): string {
    const { banner } = this;
    this.banner = '';
    this.hideWebApproval();
    return banner;
  }

  private scheduleWebApproval(): void {
    this.hideWebApproval();
    const { host, banner } = this;
    if (!containsLink(banner)) {
      return;
    }
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      if (!this.request.isInteractive()) {
        this.scheduleWebApproval();
        return;
      }
      await this.queue.enqueuePrompt(
        'webApproval',
        { host, banner },
        controller.signal,
      );
      if (!controller.signal.aborted) {
        this.errorCode = 'loginCancelled';
        this.cancelLogin();
      }
    }, WEB_APPROVAL_DELAY_MS);
    this.hideWebApproval = () => {
      clearTimeout(timer);
      controller.abort();
    };
  }
}
