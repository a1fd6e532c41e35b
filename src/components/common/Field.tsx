import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { SPACE, themedStyles, usePalette, useScheme } from '../../theme';
import { fitsTextLimit, TEXT_TOO_LONG } from '../../types/fields';
import { Icon, type IconName } from './Icon';
import { SheetStateContext } from './SheetStateContext';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** Lifts the text limit, for a list that has limits of its own. */
  unlimited?: boolean;
  /** For the field that is its screen's main action. */
  prominent?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string | null;
  ref?: RefObject<TextInput | null>;
}

/** Holds exactly what was typed: nothing is corrected, capitalised or cut. */
export function Field({
  label,
  hideLabel,
  unlimited,
  prominent,
  icon,
  trailing,
  error,
  ref,
  autoFocus,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const [hasFocus, setHasFocus] = useState(false);
  const [wasTooLong, setWasTooLong] = useState(false);
  const hintTone = prominent ? 'primary' : 'muted';
  const problem = wasTooLong ? TEXT_TOO_LONG : error;

  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const sheetState = useContext(SheetStateContext);
  // Focus requested before a Modal is shown gets lost, or opens no keyboard.
  useEffect(() => {
    if (autoFocus && sheetState === 'open') inputRef.current?.focus();
  }, [autoFocus, sheetState, inputRef]);

  function change(text: string) {
    const fits = unlimited || fitsTextLimit(text);
    setWasTooLong(!fits);
    if (fits) onChangeText(text);
  }

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          prominent && styles.prominent,
          hasFocus && styles.focus,
          !!problem && styles.bad,
        ]}
      >
        {icon && <Icon name={icon} size={18} tone={hintTone} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && sheetState === undefined}
          autoCorrect={false}
          spellCheck={false}
          autoComplete="off"
          autoCapitalize="none"
          importantForAutofill="no"
          textContentType="none"
          smartInsertDelete={false}
          disableFullscreenUI
          keyboardAppearance={scheme}
          placeholderTextColor={palette[hintTone]}
          style={[styles.input, input.multiline && styles.lines, style]}
          onChangeText={change}
          onFocus={event => {
            setHasFocus(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {!!problem && (
        <Text variant="caption" tone="danger" role="alert">
          {problem}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: 14,
    paddingRight: 1,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  prominent: {
    backgroundColor: palette.primaryTint,
    borderColor: palette.primaryTint,
  },
  focus: { borderColor: palette.primary },
  bad: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    // Safari on a phone zooms in on anything smaller.
    fontSize: 16,
    color: palette.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 140, paddingVertical: SPACE.m, verticalAlign: 'top' },
}));
