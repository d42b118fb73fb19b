export const shells = {
  divider: 'New shell · {{time}}',
  keepRunning: 'Keep shell running',
  notices: {
    offerKeepRunning:
      'The connection dropped and your shell ended. Next time it can keep running on the server.',
    shellInUse:
      'New tabs will keep running. This shell was already in use, so it will still end if the connection drops.',
    shellLost:
      'Your shell is no longer on the server, which may have restarted. This is a new one.',
    tmuxMissing:
      'This shell will end if the connection drops. Install tmux on the server to keep it running.',
    tmuxTooOld:
      'This shell will end if the connection drops. Update tmux on the server to 3.2 or later to keep it running.',
    tmuxFailed:
      'This shell will end if the connection drops, because tmux could not start. Check that it runs and that your home directory is writable.',
  },
};

export const shellsErrors = {
  shellAttachFailed:
    'Your shell may still be on the server, but tmux did not answer. Try again, or close the tab to end the shell.',
};
