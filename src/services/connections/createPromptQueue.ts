import { createStore } from 'zustand/vanilla';
import type { HostKey, InteractiveChallenge } from '../../platform/remote/ssh';
import { createId } from '../../utils/createId';
import type { Endpoint } from '../hosts/createPasswordStore';
import type { Host } from '../hosts/hostSchema';

interface PromptTypes {
  unknownHostKey: { details: { hostKey: HostKey }; answer: true };
  changedHostKey: {
    details: { hostKey: HostKey; trustedKey: HostKey };
    answer: true;
  };
  password: {
    details: { wasRejected: boolean };
    answer: { password: string; shouldSave: boolean };
  };
  /** The host no longer points where it did when its password was saved. */
  changedEndpoint: {
    details: { savedEndpoint: Endpoint | undefined };
    answer: 'sendSaved' | 'enterAnother';
  };
  /** `isChosenKeyLost` means that secure storage no longer holds the previous answer's key. */
  missingKey: {
    details: { isChosenKeyLost: boolean };
    answer: { keyId: string; shouldSave: boolean };
  };
  challenge: { details: { challenge: InteractiveChallenge }; answer: string[] };
  /** The server sent a link and holds the login. It can only be cancelled. */
  webApproval: { details: object; answer: never };
}

export type PromptKind = keyof PromptTypes;
export type PromptDetails<Kind extends PromptKind> =
  PromptTypes[Kind]['details'];
export type PromptAnswer<Kind extends PromptKind> = PromptTypes[Kind]['answer'];

interface PromptContext {
  host: Host;
  /** The server's login banner so far. */
  banner: string;
}

export type PromptOf<Kind extends PromptKind> = PromptContext &
  PromptDetails<Kind> & {
    id: string;
    kind: Kind;
    submit(answer: PromptAnswer<Kind>): void;
    cancel(): void;
  };

export type ConnectionPrompt = {
  [Kind in PromptKind]: PromptOf<Kind>;
}[PromptKind];
export type PromptQueue = ReturnType<typeof createPromptQueue>;

/** Questions from all logins, oldest first. */
export function createPromptQueue() {
  const store = createStore<{ prompts: ConnectionPrompt[] }>(() => ({
    prompts: [],
  }));

  /** Resolves to `null` when the user cancels or `signal` withdraws the prompt. */
  function enqueuePrompt<Kind extends PromptKind>(
    kind: Kind,
    details: PromptContext & PromptDetails<Kind>,
    signal: AbortSignal,
  ): Promise<PromptAnswer<Kind> | null> {
    if (signal.aborted) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      const id = createId();
      const cancel = () => submit(null);
      function submit(answer: PromptAnswer<Kind> | null): void {
        signal.removeEventListener('abort', cancel);
        store.setState(({ prompts }) => ({
          prompts: prompts.filter(prompt => prompt.id !== id),
        }));
        resolve(answer);
      }
      signal.addEventListener('abort', cancel);
      const prompt: PromptOf<Kind> = { ...details, id, kind, submit, cancel };
      store.setState(({ prompts }) => ({
        prompts: [...prompts, prompt as ConnectionPrompt],
      }));
    });
  }

  return { store, enqueuePrompt };
}
