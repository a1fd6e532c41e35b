import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { effectOf, EFFECTS } from '../../play/effects';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSign } from '../../store/slices/signsSlice';
import { editSign } from '../../store/thunks/signs';
import { useLayout } from '../../theme';
import type { Sign } from '../../types/sign';
import {
  Button,
  ChipChoice,
  Message,
  Sheet,
  Text,
  ToolButton,
  Touchable,
} from '../common';
import { SignPreview } from '../sign';
import { Confetti } from './Confetti';
import { useSignEffect } from './useSignEffect';

const OPTIONS = [
  { value: null, label: 'None' },
  ...EFFECTS.map(({ id, label }) => ({ value: id, label })),
];

function EffectChoice({ sign }: { sign: Sign }) {
  const dispatch = useAppDispatch();
  const { isShort } = useLayout();
  const { effect, confetti, fire } = useSignEffect(sign);
  const [previews, setPreviews] = useState(0);
  const [wasHeard, setWasHeard] = useState(true);

  // After the render, by when a newly chosen sound is the one that is loading.
  const preview = useEffectEvent(() => {
    if (effect) void fire().then(setWasHeard);
  });
  useEffect(() => {
    if (previews > 0) preview();
  }, [previews]);

  return (
    <>
      <Touchable
        aria-label="Preview effect"
        style={isShort ? styles.shortPreview : styles.preview}
        onPress={() => setPreviews(previews + 1)}
      >
        <SignPreview sign={sign} placeholder />
        <Confetti ref={confetti} />
      </Touchable>
      <ChipChoice
        label="Effect"
        options={OPTIONS}
        value={effect?.id ?? null}
        onChange={effectId => {
          dispatch(editSign(sign.id, { effectId }));
          setPreviews(previews + 1);
        }}
      />
      <Text variant="caption" tone="muted">
        {effect
          ? 'In Display, each tap plays the sound and throws confetti.'
          : 'Choose a sound to play, with confetti, when the sign is tapped.'}
      </Text>
      {effect && !wasHeard && (
        <Message
          tone="warning"
          text="The sound couldn't be played. Confetti will still show."
        />
      )}
    </>
  );
}

function EffectSheet({ signId, onClose }: { signId: string; onClose(): void }) {
  const sign = useAppSelector(state => selectSign(state, signId));
  return (
    <Sheet title="Effects" onClose={onClose}>
      {sign && <EffectChoice sign={sign} />}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

export function EffectPicker({ signId }: { signId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const hasEffect = useAppSelector(state => {
    const sign = selectSign(state, signId);
    return sign !== undefined && effectOf(sign) !== undefined;
  });
  return (
    <>
      <ToolButton
        label="Effects"
        icon={hasEffect ? 'sparkles' : 'sparkles-outline'}
        variant={hasEffect ? 'tinted' : 'plain'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EffectSheet signId={signId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180 },
  shortPreview: { height: 110 },
});
