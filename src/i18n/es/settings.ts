import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Ajustes',
  appearance: 'Apariencia',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  accent: 'Color de acento',
  accents: {
    green: 'Verde',
    blue: 'Azul',
    purple: 'Morado',
    pink: 'Rosa',
    orange: 'Naranja',
    teal: 'Turquesa',
  },
  customAccent: 'Color personalizado',
  customAccentMessage:
    'Paguro lo aclara o lo oscurece si el texto de ese color costara leerlo.',
  hexColor: 'Color hexadecimal',
  language: 'Idioma',
  companion: 'Compañero',
  companionDescription: 'Un pequeño cangrejo ermitaño',
  security: 'Seguridad',
  sshKeys: 'Claves SSH',
  apiKeys: 'Claves de API',
  subscription: 'Suscripción',
  version: 'Paguro {{version}}',
};

export const settingsErrors: typeof en.settingsErrors = {
  accentInvalid: 'Escribe un color hexadecimal, como #0A84FF.',
};
