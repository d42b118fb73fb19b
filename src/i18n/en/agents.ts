export const agents = {
  failures: {
    providerError:
      'The provider did not complete the request. It was not retried.',
    sessionGone:
      'This session is gone from the server or can no longer be resumed. Your history is kept, and you can go on in a new session.',
    sessionBusy:
      'This session is open in a terminal. Quit the agent there, then send your message again.',
    sandboxUnavailable:
      'Codex’s sandbox cannot start on this server, so nothing was run. Install bubblewrap and allow unprivileged user namespaces, or use Claude Code.',
    cliOutdated:
      'The agent on this server is too old. Update it from its setup screen.',
    cliFailed: 'The agent ended with an error.',
  },
};

export const agentsErrors = {
  agentChatNotFound: 'This chat has been deleted.',
  agentImageMissing: 'This image is no longer on the server.',
  agentInstructionTooLong:
    'A message can have up to {{limit, number}} characters. Put longer text in a file and ask the agent to read it.',
  agentLogTooNew:
    'This chat was started with a newer version of Paguro. Update the app to continue it.',
  agentNotReady:
    '{{name}} is not installed or not signed in on this server. Your message will be sent once it is set up.',
  agentProjectMissing:
    'The folder {{path}} is not on the server. Create it, or cancel the message and choose another.',
  agentProjectReadOnly:
    'Images are uploaded to {{path}}, where you cannot write. Cancel the message, then remove its images or choose another folder.',
  agentScriptFailed:
    'The server could not run the agent. Check that your home folder is writable and the disk is not full. {{detail}}',
  agentSessionNotStarted: 'This chat has no session yet. Send a message first.',
  agentTerminalNeedsSignIn:
    'Your saved API key works only in the chat. To continue in the terminal, first sign in from Agent setup.',
  agentTooManyImages:
    'A message can carry up to {{limit}} images. Remove one first.',
  apiKeyInvalid:
    'That is not a whole API key. Copy it again from your provider.',
  apiKeyMissing:
    'Your API key is no longer on this device. Enter it again in Settings.',
};
