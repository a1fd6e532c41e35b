import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  detail?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Runs after the menu's `onClose`. */
  run(): void;
}

interface Props {
  title: string;
  actions: MenuAction[];
  onClose(): void;
}

export function ActionMenu({ title, actions, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      {close => (
        <View style={styles.rows}>
          {actions.map(({ run, ...row }) => (
            <Row key={row.label} {...row} onPress={() => close(run)} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.m } });
