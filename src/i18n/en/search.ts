export const search = {
  directory: 'Folder',
  browse: 'Browse folders',
  query: 'Text to find',
  matchCase: 'Match case',
  regex: 'Regex',
  stop: 'Stop',
  results: 'Matches',
  idleTitle: 'Search this project',
  idleMessage: 'Find text in every file under the folder, right on the server.',
  noMatchesTitle: 'No matches',
  noMatchesMessage: 'Check the spelling, the folder and the options.',
  failed: 'The search failed',
  searching: 'Searching…',
  complete_one: '{{count}} match',
  complete_other: '{{count}} matches',
  cancelled_one: 'Stopped after {{count}} match.',
  cancelled_other: 'Stopped after {{count}} matches.',
  limit:
    'Showing the first {{count}} matches. Narrow the search to see the rest.',
  warning: 'Some files could not be read, such as {{detail}}',
};

export const searchErrors = {
  projectDirectoryUnavailable:
    '{{path}} is not a folder that this account can open. Choose another.',
  searchQueryInvalid: 'Enter one line of text to find.',
  searchFailed: 'The server could not run this search:\n{{detail}}',
};
