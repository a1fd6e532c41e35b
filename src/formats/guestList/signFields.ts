import type { TitleChoice } from '../../sign/titleChoice';
import { TITLE_PRESETS } from '../../sign/titles';
import { carriesTitle, isEastAsian } from './cells';
import type { Guest } from './guests';

const LANGUAGES = ['en', 'de', 'ja'] as const;

const asTitle = (titleText: string): TitleChoice => ({
  titleText,
  titleLang:
    LANGUAGES.find(lang => TITLE_PRESETS[lang].values.includes(titleText)) ??
    'custom',
  titlePosition: isEastAsian(titleText) ? 'after' : 'before',
});

/** A guest's own title, in its column or in the name, wins over the one for all. */
export const signFieldsOf = (
  { title, name, detail }: Guest,
  forAll: TitleChoice,
) => ({
  nameText: name,
  detailText: detail,
  ...forAll,
  ...(carriesTitle(name) && { titleText: '' }),
  ...(title !== '' && asTitle(title)),
});
