import type { Sign, TitleLang } from '../types/sign';
import { TITLE_PRESETS } from './titles';

export type TitleChoice = Pick<
  Sign,
  'titleLang' | 'titleText' | 'titlePosition'
>;

export const TITLE_LANGUAGES: { value: TitleLang; label: string }[] = [
  { value: 'none', label: 'None' },
  { value: 'en', label: 'English' },
  { value: 'de', label: 'German' },
  { value: 'ja', label: 'Japanese' },
  { value: 'custom', label: 'Custom' },
];

export const titlesOf = (lang: TitleLang): readonly string[] =>
  lang === 'none' || lang === 'custom' ? [] : TITLE_PRESETS[lang].values;

/** 様 suits any guest. No English or German title does, so none is guessed. */
export const startingTitle = (titleLang: TitleLang): TitleChoice => ({
  titleLang,
  titleText: titleLang === 'ja' ? '様' : '',
  titlePosition: titleLang === 'ja' ? 'after' : 'before',
});

/** Custom wording starts from the title that is on the sign. */
export function inLanguage(
  title: TitleChoice,
  titleLang: TitleLang,
): TitleChoice {
  if (titleLang !== 'custom' && titleLang !== title.titleLang) {
    return startingTitle(titleLang);
  }
  const { titlePosition } =
    title.titleLang === 'custom' ? title : startingTitle(title.titleLang);
  return { titleLang, titleText: title.titleText, titlePosition };
}
