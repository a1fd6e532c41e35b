import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  onChange(value: number): void;
}

/** A row that steps a number up and down. */
export function Stepper(props: Props) {
  const { label, icon, value, min, max, step = 1, unit = '', onChange } = props;
  return (
    <Row label={label} icon={icon}>
      <IconButton
        label={`${label}: less`}
        icon="remove"
        variant="secondary"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="strong" centred aria-live="polite" style={styles.value}>
        {`${value}${unit}`}
      </Text>
      <IconButton
        label={`${label}: more`}
        icon="add"
        variant="secondary"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
