import {
  startingTitle,
  titlesOf,
  type TitleChoice,
} from '../../sign/titleChoice';
import type { TitleLang } from '../../types/sign';
import { Chip, ChipRow } from '../common';

interface Props {
  /** The language whose titles come first. */
  preferred: TitleLang;
  value: TitleChoice;
  onChange(value: TitleChoice): void;
}

/** Every listed title, one tap each. A second tap takes it off again. */
export function TitleChips({ preferred, value, onChange }: Props) {
  const languages = new Set<TitleLang>([preferred, 'en', 'de', 'ja']);
  const titles = [...languages].flatMap(lang =>
    titlesOf(lang).map(titleText => ({ ...startingTitle(lang), titleText })),
  );
  return (
    <ChipRow label="Title" scrolls>
      {titles.map(title => {
        const isChosen = title.titleText === value.titleText;
        return (
          <Chip
            key={title.titleText}
            label={title.titleText}
            selected={isChosen}
            onPress={() => onChange(isChosen ? startingTitle('none') : title)}
          />
        );
      })}
    </ChipRow>
  );
}
