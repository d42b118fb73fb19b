export const git = {
  refresh: 'Refresh',
  statusFailed: 'Could not read the repository',
  notRepositoryTitle: 'No Git repository here',
  chooseDirectory: 'Choose a folder',
  detached: 'Detached HEAD',
  detachedHint: 'Switch to a branch in the terminal to pull or push.',
  noCommits: 'No commits yet',
  noUpstream: 'Not published yet',
  upstreamGone: '{{upstream}} is not on the remote',
  divergence: '{{ahead}} ahead, {{behind}} behind {{upstream}}',
  pull: 'Pull',
  push: 'Push',
  merge: 'Merge',
  commit: 'Commit',
  commitMessage: 'Commit message',
  clean: 'No changes. Everything is committed.',
  truncated: 'There are more changes than this list can show.',
  areas: {
    conflicted: 'Conflicts ({{count}})',
    staged: 'Staged ({{count}})',
    unstaged: 'Changes ({{count}})',
  },
  kinds: {
    added: 'Added',
    modified: 'Modified',
    deleted: 'Deleted',
    renamed: 'Renamed from {{originalPath}}',
    untracked: 'Untracked',
    conflicted: 'Conflicted',
  },
  stage: 'Stage {{path}}',
  unstage: 'Unstage {{path}}',
  stageAll: 'Stage all',
  unstageAll: 'Unstage all',
  resolveTitle: 'Mark {{path}} as resolved?',
  resolveMessage:
    'It is staged as it is now, with any conflict markers still in it.',
  resolve: 'Mark as resolved',
  stopWaiting: 'Stop waiting',
  running: { commit: 'Committing…', pull: 'Pulling…', push: 'Pushing…' },
  succeeded: { commit: 'Committed.', pull: 'Pulled.', push: 'Pushed.' },
  unknown: {
    commit:
      'Paguro did not hear whether the commit was made. Check the last commit before you try again.',
    pull: 'Paguro did not hear whether the pull finished. Check the branch before you try again.',
    push: 'Paguro did not hear whether the push finished. Check the branch before you try again.',
  },
  diff: {
    failed: 'Could not read the changes',
    openInEditor: 'Open in editor',
    emptyTitle: 'No lines to show',
    emptyMessage:
      'The file is binary or empty, or only its name or permissions changed.',
    truncated: 'This diff is too large, so only its first 1 MB is shown.',
  },
};

export const gitErrors = {
  gitMissing: 'Git is not installed on this server. Install it and try again.',
  gitNotRepository: 'Choose a folder inside a repository.',
  gitFailed: 'Git reported an error:\n{{detail}}',
  gitIdentityMissing:
    'Git does not know your name and email on this server. Set user.name and user.email with git config in the terminal.',
  gitNothingStaged: 'Nothing is staged. Stage a file first.',
  gitCredentialsNeeded:
    'The server could not log in to the remote without asking you. Set up a key or a credential helper there, or use the terminal.\n{{detail}}',
  gitBranchesDiverged:
    'Both your branch and the remote have new commits. Merge them here, or rebase in the terminal.',
  gitPushBehind: 'The remote has commits that you lack. Pull, then push again.',
  gitNoUpstream:
    'This branch has no remote branch to pull from. Push it first.',
  gitNoRemote:
    'This repository has no default remote. Add one named origin in the terminal.',
  gitMergeConflict:
    'The merge has conflicts. Edit each file under Conflicts, stage it, then commit.',
  gitRebaseConflict:
    'The rebase stopped at a conflict. Edit and stage each file, then run git rebase --continue in the terminal.',
};
