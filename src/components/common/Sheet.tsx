import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themedStyles, useLayout } from '../../theme';
import { IconButton } from './Button';
import { SheetStateContext } from './SheetStateContext';
import { Text } from './Text';

/** Closes the sheet, and runs `then` once another may open. */
export type CloseSheet = (then?: () => void) => void;

interface Props {
  title: string;
  /** Asks the parent to stop rendering the sheet. */
  onClose(): void;
  /** Gives the content a fixed height and no scrolling, for a list of its own. */
  tall?: boolean;
  children: ReactNode | ((close: CloseSheet) => ReactNode);
}

/** A bottom sheet, or a dialog in a wide window. Open for as long as rendered. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [isShown, setIsShown] = useState(false);
  const [leaving, setLeaving] = useState<{ finish(): void }>();

  const close: CloseSheet = then => {
    const finish = () => {
      onClose();
      then?.();
    };
    // iOS presents nothing new until the modal in front has gone.
    if (Platform.OS === 'ios') setLeaving({ finish });
    else finish();
  };
  const content = (
    <SheetStateContext value={isShown ? 'open' : 'opening'}>
      {typeof children === 'function' ? children(close) : children}
    </SheetStateContext>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      visible={!leaving}
      onShow={() => setIsShown(true)}
      onDismiss={leaving?.finish}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
          ]}
        >
          {!isWide && <View style={styles.handle} />}
          <View style={styles.header}>
            <Text
              variant="heading"
              role="heading"
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {tall ? (
            <View style={styles.fill}>{content}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {content}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tall: { height: '90%', maxWidth: 720 },
  dialog: { borderRadius: RADIUS.sheet, paddingTop: SPACE.s },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.page,
    paddingRight: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  fill: { flex: 1 },
  content: { gap: SPACE.m, padding: SPACE.page, paddingTop: SPACE.xs },
}));
