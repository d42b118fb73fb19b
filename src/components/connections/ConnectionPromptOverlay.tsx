import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { ChallengePrompt } from './ChallengePrompt';
import { ChangedHostKeyPrompt, UnknownHostKeyPrompt } from './HostKeyPrompts';
import { MissingKeyPrompt } from './MissingKeyPrompt';
import { ChangedEndpointPrompt, PasswordPrompt } from './PasswordPrompts';
import { WebApprovalPrompt } from './WebApprovalPrompt';

/** Shows the oldest question from any login. A login that only waits does not hold up the others. */
export function ConnectionPromptOverlay() {
  const prompt = useStore(
    useServices().connections.promptStore,
    ({ prompts }) =>
      prompts.find(({ kind }) => kind !== 'webApproval') ?? prompts[0],
  );

  switch (prompt?.kind) {
    case 'unknownHostKey':
      return <UnknownHostKeyPrompt key={prompt.id} prompt={prompt} />;
    case 'changedHostKey':
      return <ChangedHostKeyPrompt key={prompt.id} prompt={prompt} />;
    case 'password':
      return <PasswordPrompt key={prompt.id} prompt={prompt} />;
    case 'changedEndpoint':
      return <ChangedEndpointPrompt key={prompt.id} prompt={prompt} />;
    case 'missingKey':
      return <MissingKeyPrompt key={prompt.id} prompt={prompt} />;
    case 'challenge':
      return <ChallengePrompt key={prompt.id} prompt={prompt} />;
    case 'webApproval':
      return <WebApprovalPrompt key={prompt.id} prompt={prompt} />;
    case undefined:
      return null;
  }
}
