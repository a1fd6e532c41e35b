import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { themedStyles, usePalette } from '../../theme';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { Section } from './Section';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function SystemPicker<Value extends string>(props: Props<Value>) {
  const styles = useStyles();
  return (
    <Picker<Value>
      aria-label={props.label}
      // The Android picker forwards only this prop to TalkBack.
      accessibilityLabel={props.label}
      mode="dropdown"
      selectedValue={props.value}
      onValueChange={value => props.onChange(value)}
      dropdownIconColor={usePalette().muted}
      style={styles.picker}
      itemStyle={styles.item}
    >
      {props.options.map(({ label, value }) => (
        <Picker.Item key={value} label={label} value={value} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a tall wheel, so it waits in a sheet. */
function WheelButton<Value extends string>(props: Props<Value>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = props.options.find(option => option.value === props.value);
  return (
    <>
      <Touchable
        aria-label={props.label}
        aria-valuetext={chosen?.label}
        style={styles.wheelButton}
        onPress={() => setIsOpen(true)}
      >
        <Text>{chosen?.label}</Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <SystemPicker {...props} />
        </Sheet>
      )}
    </>
  );
}

/** One of a longer list, through the system's own picker. */
export function Select<Value extends string>(props: Props<Value>) {
  const Control = Platform.OS === 'ios' ? WheelButton : SystemPicker;
  return (
    <Section title={props.label}>
      <View style={useStyles().box}>
        <Control {...props} />
      </View>
    </Section>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    paddingHorizontal: 10,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  picker: {
    minHeight: 46,
    borderWidth: 0,
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.card,
  },
  item: { color: palette.text },
  wheelButton: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
}));
