import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { tvStepped } from '../../store/slices/tvSlice';
import { SPACE } from '../../theme';
import { Button, Text } from '../common';
import { usePageKeys } from '../slides/usePageKeys';

export function TvSteps({ index, count }: { index: number; count: number }) {
  const dispatch = useAppDispatch();
  const turnBy = (signs: number) => dispatch(tvStepped(signs));
  usePageKeys(turnBy);
  return (
    <>
      <Text role="status" aria-live="polite" tone="muted" centred>
        {index + 1} of {count}
      </Text>
      <View style={styles.row}>
        <Button
          label="Previous"
          icon="chevron-back"
          variant="secondary"
          disabled={index === 0}
          style={styles.step}
          onPress={() => turnBy(-1)}
        />
        <Button
          label="Next"
          icon="chevron-forward"
          disabled={index === count - 1}
          style={styles.step}
          onPress={() => turnBy(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  step: { flex: 1, minHeight: 64 },
});
