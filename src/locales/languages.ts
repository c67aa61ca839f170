/** Each language's name in that language, by code. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  ru: 'Русский',
  pl: 'Polski',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const FALLBACK_LANGUAGE: Language = 'en';

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first supported language among `languageTags`, ignoring regions: "pt-BR" gives "pt". */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find((code) => code === tag.split('-')[0]);
    if (language !== undefined) return language;
  }
  return FALLBACK_LANGUAGE;
}
