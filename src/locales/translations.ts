import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import ja from './ja.json';
import ko from './ko.json';
import type { Language } from './languages';
import pl from './pl.json';
import pt from './pt.json';
import ru from './ru.json';
import zh from './zh.json';

export type EnglishTranslation = typeof en;

/** Requires every English key except the `_one` forms, which some languages do not have. */
type Translation<Source = EnglishTranslation> = {
  [Key in Exclude<keyof Source, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

export const TRANSLATIONS: Record<Language, Translation> = {
  en,
  es,
  fr,
  de,
  pt,
  ru,
  pl,
  ja,
  ko,
  zh,
};
