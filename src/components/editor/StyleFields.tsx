import { memo } from 'react';
import { View } from 'react-native';
import { SIGN_FONTS } from '../../sign/families';
import { LOOKS } from '../../sign/looks';
import { RADIUS, themedStyles } from '../../theme';
import type { Orientation, SignChanges } from '../../types/sign';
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

interface Props {
  background: string;
  textColour: string;
  fontFamily: string;
  orientation: Orientation;
  onChange(changes: SignChanges): void;
}

function Looks({ background, textColour, onChange }: Props) {
  const styles = useStyles();
  return (
    <ChipRow label="Look">
      {LOOKS.map(({ name, ...look }) => {
        const isChosen =
          look.background === background && look.textColour === textColour;
        return (
          <Touchable
            key={name}
            aria-label={name}
            style={[styles.ring, isChosen && styles.chosen]}
            onPress={() => onChange(look)}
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

export const StyleFields = memo(function StyleFields(props: Props) {
  const { onChange } = props;
  return (
    <>
      <Section title="Look">
        <Looks {...props} />
      </Section>
      <Select
        label="Font"
        options={FONTS}
        value={props.fontFamily}
        onChange={fontFamily => onChange({ fontFamily })}
      />
      <Section title="Orientation">
        <ChipChoice
          label="Orientation"
          options={ORIENTATIONS}
          value={props.orientation}
          onChange={orientation => onChange({ orientation })}
        />
      </Section>
    </>
  );
});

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
