import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { tvStepped } from '../../store/slices/tvSlice';
import { SPACE } from '../../theme';
import { Button, Text } from '../common';

export function TvSteps({ index, count }: { index: number; count: number }) {
  const dispatch = useAppDispatch();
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
          onPress={() => dispatch(tvStepped(-1))}
        />
        <Button
          label="Next"
          icon="chevron-forward"
          disabled={index === count - 1}
          style={styles.step}
          onPress={() => dispatch(tvStepped(1))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  step: { flex: 1, minHeight: 64 },
});
