import { View } from 'react-native';
import { SIGN_FONTS } from '../../sign/families';
import { resolveOrientation } from '../../sign/frames';
import { LOOKS, textColourOf } from '../../sign/looks';
import { fontOf, inFont, inLook } from '../../sign/restyle';
import { RADIUS, themedStyles } from '../../theme';
import type { Orientation, Sign, SignChanges } from '../../types/sign';
import {
  ChipChoice,
  ChipRow,
  chosenState,
  Section,
  Select,
  Text,
  Touchable,
  type Option,
} from '../common';

const FONTS = SIGN_FONTS.map(font => ({ value: font, label: font }));

const ORIENTATIONS: Option<Orientation>[] = [
  { value: 'auto', label: 'Auto', icon: 'sync-outline' },
  { value: 'landscape', label: 'Landscape', icon: 'phone-landscape-outline' },
  { value: 'portrait', label: 'Portrait', icon: 'phone-portrait-outline' },
];

const FIXED_ORIENTATIONS = ORIENTATIONS.filter(({ value }) => value !== 'auto');

interface Props {
  sign: Sign;
  onChange(changes: SignChanges): void;
}

function Looks({ sign, onChange }: Props) {
  const styles = useStyles();
  return (
    <ChipRow label="Look">
      {LOOKS.map(({ name, ...look }) => {
        const isChosen =
          look.background === sign.background &&
          look.textColour === textColourOf(sign);
        return (
          <Touchable
            key={name}
            aria-label={name}
            style={[styles.ring, isChosen && styles.chosen]}
            onPress={() => onChange(inLook(sign, look))}
            {...chosenState(isChosen)}
          >
            <View style={[styles.look, { backgroundColor: look.background }]}>
              <Text variant="heading" style={{ color: look.textColour }}>
                Aa
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

export function StyleFields({ sign, onChange }: Props) {
  return (
    <>
      <Section title="Look">
        <Looks sign={sign} onChange={onChange} />
      </Section>
      <Select
        label="Font"
        options={FONTS}
        value={fontOf(sign)}
        onChange={fontFamily => onChange(inFont(sign, fontFamily))}
      />
      <Section title="Orientation">
        <ChipChoice
          label="Orientation"
          fills
          options={
            sign.templateId === 'custom' ? FIXED_ORIENTATIONS : ORIENTATIONS
          }
          value={resolveOrientation(sign)}
          onChange={orientation => onChange({ orientation })}
        />
      </Section>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  ring: {
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.ground,
  },
  chosen: { borderColor: palette.primary },
  look: {
    width: 44,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
