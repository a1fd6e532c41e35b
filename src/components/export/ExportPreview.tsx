import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageSetup } from '../../types/export';
import type { Sign } from '../../types/sign';
import { IconButton, Text } from '../common';
import { PagePreview } from './PagePreview';

interface Props {
  signs: Sign[];
  setup?: PageSetup;
}

/** One page at a time, with a way through the rest. */
export function ExportPreview({ signs, setup }: Props) {
  const [wanted, setWanted] = useState(1);
  const number = Math.min(wanted, signs.length);
  const sign = signs[number - 1];
  return (
    <>
      {sign && <PagePreview sign={sign} setup={setup} />}
      {signs.length > 1 && (
        <View style={styles.steps}>
          <IconButton
            label="Previous page"
            icon="chevron-back"
            disabled={number === 1}
            onPress={() => setWanted(number - 1)}
          />
          <Text
            variant="label"
            tone="muted"
            centred
            aria-live="polite"
            style={styles.number}
          >
            Page {number.toLocaleString('en')} of{' '}
            {signs.length.toLocaleString('en')}
          </Text>
          <IconButton
            label="Next page"
            icon="chevron-forward"
            disabled={number === signs.length}
            onPress={() => setWanted(number + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
  number: { minWidth: 130 },
});
