import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  canConfirm?: boolean;
  /** Runs after `onClose`. */
  onConfirm(): void;
  onClose(): void;
  /** Fields above the buttons. `confirm` is for their Enter key. */
  children?: ReactNode | ((confirm: () => void) => ReactNode);
}

export function ConfirmSheet({ canConfirm = true, children, ...props }: Props) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      {close => {
        const confirm = () => {
          if (canConfirm) close(props.onConfirm);
        };
        return (
          <>
            {!!props.message && <Text tone="muted">{props.message}</Text>}
            {typeof children === 'function' ? children(confirm) : children}
            <View style={styles.buttons}>
              <Button
                label="Cancel"
                variant="secondary"
                grows
                onPress={props.onClose}
              />
              <Button
                label={props.confirmLabel}
                variant={props.isDestructive ? 'danger' : 'primary'}
                disabled={!canConfirm}
                isIrreversible
                grows
                onPress={confirm}
              />
            </View>
          </>
        );
      }}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.s, marginTop: SPACE.xs },
});
