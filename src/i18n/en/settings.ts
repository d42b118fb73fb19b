export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  accent: 'Accent',
  accents: {
    green: 'Green',
    blue: 'Blue',
    purple: 'Purple',
    pink: 'Pink',
    orange: 'Orange',
    teal: 'Teal',
  },
  customAccent: 'Custom accent',
  customAccentMessage:
    'Paguro makes it lighter or darker if text in it would be hard to read.',
  hexColor: 'Hex colour',
  language: 'Language',
  companion: 'Companion',
  companionDescription: 'A small hermit crab',
  security: 'Security',
  sshKeys: 'SSH keys',
  apiKeys: 'API keys',
  subscription: 'Subscription',
  version: 'Paguro {{version}}',
};

export const settingsErrors = {
  accentInvalid: 'Enter a hex colour such as #0A84FF.',
};
