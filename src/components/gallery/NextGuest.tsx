import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { designOf, newSign, type Design } from '../../sign/newSign';
import { startingTitle, type TitleChoice } from '../../sign/titleChoice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { createSign } from '../../store/thunks/signs';
import { SPACE, useLayout } from '../../theme';
import type { Sign } from '../../types/sign';
import { Field, IconButton, Text, Touchable } from '../common';
import { MissingCharacters, SignPreview } from '../sign';
import { DesignSheet } from '../slides/DesignSheet';
import { TitleChips } from './TitleChips';
import { useLingeringFocus } from './useLingeringFocus';

/** From a typed name straight to Display, in the design of the last sign. */
export const NextGuest = memo(function NextGuest({
  lastSign,
}: {
  lastSign: Sign;
}) {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const { isShort } = useLayout();
  const { defaultTitleLang } = useAppSelector(selectSettings);
  const input = useRef<TextInput>(null);
  const [hasFocus, focusHandlers] = useLingeringFocus();
  const [nameText, setNameText] = useState('');
  const [title, setTitle] = useState<TitleChoice>();
  const [design, setDesign] = useState<Design>();
  const [isChoosingDesign, setIsChoosingDesign] = useState(false);

  const fields = {
    ...(design ?? designOf(lastSign)),
    ...(title ?? startingTitle(defaultTitleLang)),
    nameText,
  };
  const draft = newSign('next-guest', lastSign.createdAt, fields);
  const hasName = nameText.trim() !== '';
  const isExpanded = hasFocus || hasName || isChoosingDesign || !!design;
  // A title chosen for an abandoned name must not apply to the next one.
  if (title && !isExpanded) setTitle(undefined);

  function display() {
    if (!hasName) return;
    input.current?.blur();
    navigate('Display', { signId: dispatch(createSign(fields)) });
    setNameText('');
    setTitle(undefined);
    setDesign(undefined);
  }

  return (
    <View style={styles.panel}>
      <Field
        ref={input}
        label="Next guest"
        hideLabel
        prominent
        icon="person-add-outline"
        placeholder="Next guest"
        enterKeyHint="go"
        value={nameText}
        onChangeText={setNameText}
        onSubmitEditing={display}
        trailing={
          hasName && (
            <IconButton
              label="Display"
              icon="expand"
              variant="primary"
              onPress={display}
            />
          )
        }
        {...focusHandlers}
      />
      {isExpanded && (
        <View style={styles.panel} {...focusHandlers}>
          <Touchable
            aria-label="Change design"
            onPress={() => setIsChoosingDesign(true)}
          >
            <View style={{ height: isShort ? 72 : 132 }}>
              <SignPreview sign={draft} placeholder />
            </View>
            <Text variant="small" tone="muted" centred style={styles.hint}>
              Tap the sign for another design
            </Text>
          </Touchable>
          <MissingCharacters signs={[draft]} />
          <TitleChips
            preferred={defaultTitleLang}
            value={draft}
            onChange={choice => {
              setTitle(choice);
              input.current?.focus();
            }}
          />
        </View>
      )}
      {isChoosingDesign && (
        <DesignSheet
          onPick={setDesign}
          onClose={() => setIsChoosingDesign(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: SPACE.s },
  hint: { paddingTop: SPACE.xs },
});
