import { useMemo } from 'react';
import { backgroundOf } from '../../play/banner/lights';
import { newSign } from '../../sign/newSign';
import {
  FONT_SIZE,
  SPEED,
  type BannerChanges,
  type BannerPreset,
} from '../../types/banner';
import { ColourPicker } from '../colour/ColourPicker';
import {
  Button,
  Card,
  ChipChoice,
  Field,
  Row,
  Section,
  Stepper,
  Text,
} from '../common';
import { MissingCharacters } from '../sign';
import { BANNER_PLACEHOLDER } from './BannerPreview';
import { OPTIONS, type Choice } from './options';

interface Props {
  banner: BannerPreset;
  onChange(changes: BannerChanges): void;
}

export function TextField({ banner: { text }, onChange }: Props) {
  const asSigns = useMemo(() => [newSign('', '', { nameText: text })], [text]);
  return (
    <>
      <Field
        label="Text"
        placeholder={BANNER_PLACEHOLDER}
        enterKeyHint="done"
        value={text}
        onChangeText={typed => onChange({ text: typed })}
      />
      <MissingCharacters signs={asSigns} />
    </>
  );
}

export function ChoiceField(props: Props & { name: Choice; label: string }) {
  const { banner, name, label, onChange } = props;
  return (
    <Section title={label}>
      <ChipChoice<string>
        label={label}
        options={OPTIONS[name]}
        value={banner[name]}
        onChange={value => onChange({ [name]: value })}
      />
    </Section>
  );
}

export function SpeedAndSize({ banner, onChange }: Props) {
  return (
    <Card>
      <Stepper
        label="Speed"
        value={banner.speed}
        onChange={speed => onChange({ speed })}
        {...SPEED}
      />
      <Stepper
        label="Font size"
        unit="%"
        value={banner.fontSize}
        onChange={fontSize => onChange({ fontSize })}
        {...FONT_SIZE}
      />
    </Card>
  );
}

const MODE_HELP = {
  tilt: 'Lean the phone to one side to send the text that way. Lean further to speed it up.',
  hologram:
    'Wave the phone in the dark to write the text in the air, a word at a time. Short words read best.',
};

export function ModeHelp(props: { banner: BannerPreset; onTap(): void }) {
  const { mode, bpm } = props.banner;
  if (mode === 'normal') return null;
  return mode === 'beat' ? (
    <Card>
      <Row
        label={bpm ? `${bpm} BPM` : 'No beat yet'}
        detail="Tap here, or on the banner as it plays"
      >
        <Button label="Tap the beat" variant="tinted" onPress={props.onTap} />
      </Row>
    </Card>
  ) : (
    <Text variant="caption" tone="muted">
      {MODE_HELP[mode]}
    </Text>
  );
}

export function ColourFields({ banner, onChange }: Props) {
  const [text, screen, light] = banner.colours;
  return (
    <>
      <ColourPicker
        label="Text colour"
        value={text}
        onChange={colour => onChange({ colours: [colour, screen, light] })}
      />
      <ColourPicker
        label="Background colour"
        value={screen}
        onChange={colour => onChange({ colours: [text, colour, light] })}
      />
      {(backgroundOf(banner) !== 'none' || banner.mode === 'beat') && (
        <ColourPicker
          label="Light colour"
          value={light}
          onChange={colour => onChange({ colours: [text, screen, colour] })}
        />
      )}
    </>
  );
}
