import { StyleSheet, View } from 'react-native';
import {
  inLanguage,
  TITLE_LANGUAGES,
  titlesOf,
  type TitleChoice,
} from '../../sign/titleChoice';
import { SPACE } from '../../theme';
import { ChipChoice, Field, Section, Select } from '../common';

const POSITIONS = [
  { value: 'before', label: 'Before the name' },
  { value: 'after', label: 'After the name' },
] as const;

interface Props {
  value: TitleChoice;
  onChange(value: TitleChoice): void;
}

export function TitleFields({ value, onChange }: Props) {
  const { titleLang, titleText, titlePosition } = value;
  const change = (part: Partial<TitleChoice>) =>
    onChange({ titleLang, titleText, titlePosition, ...part });
  const listed = titlesOf(titleLang);
  // A guest list or a sign file may have brought a title that isn't listed.
  const options = Array.from(new Set(['', ...listed, titleText]), text => ({
    value: text,
    label: text || 'No title',
  }));

  return (
    <View style={styles.fields}>
      <Section title="Title language">
        <ChipChoice
          label="Title language"
          fills
          options={TITLE_LANGUAGES}
          value={titleLang}
          onChange={lang => onChange(inLanguage(value, lang))}
        />
      </Section>
      {listed.length > 0 && (
        <Select
          label="Title"
          options={options}
          value={titleText}
          onChange={text => change({ titleText: text })}
        />
      )}
      {titleLang === 'custom' && (
        <>
          <Field
            label="Title"
            placeholder="Captain, Welcome, and family…"
            value={titleText}
            onChangeText={text => change({ titleText: text })}
          />
          <ChipChoice
            label="Title position"
            options={POSITIONS}
            value={titlePosition}
            onChange={position => change({ titlePosition: position })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.s } });
