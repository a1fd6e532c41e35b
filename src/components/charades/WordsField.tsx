import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { problemWithWords, wordsIn } from '../../formats/wordList';
import { Field } from '../common';

interface Props {
  words: string[];
  onChange(words: string[]): void;
}

export function WordsField({ words, onChange }: Props) {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const stored = words.join('\n');

  function change(text: string) {
    const next = wordsIn(text);
    const refusal = problemWithWords(next);
    setProblem(refusal);
    if (refusal) return;
    setTyped(text);
    onChange(next);
  }

  return (
    <Field
      label="Words"
      placeholder="Type or paste, one to a line"
      multiline
      unlimited
      // Blank lines and repeats stay as typed, until the list changes elsewhere.
      value={wordsIn(typed).join('\n') === stored ? typed : stored}
      error={problem}
      style={styles.words}
      onChangeText={change}
    />
  );
}

const styles = StyleSheet.create({ words: { height: 260 } });
