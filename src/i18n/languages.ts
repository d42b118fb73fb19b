export type Language = 'en' | 'es';

/** Each language is listed under its own name, whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

export function matchLanguage(locale: string): Language {
  return /^es\b/i.test(locale.replace('_', '-')) ? 'es' : 'en';
}
