import { useState } from 'react';
import { View } from 'react-native';
import { SWATCHES } from '../../constants/swatches';
import { RADIUS, themedStyles, TOUCH_TARGET } from '../../theme';
import { colourField } from '../../types/fields';
import { chosenState, Icon, PromptSheet, Section, Touchable } from '../common';

interface Props {
  label: string;
  value: string;
  onChange(colour: string): void;
}

const asColour = (typed: string) => `#${typed.replace(/^#/, '')}`.toLowerCase();

const problemWith = (typed: string) =>
  colourField.safeParse(asColour(typed)).success
    ? undefined
    : 'Type three or six hex digits, such as #0b1f4b.';

export function ColourPicker({ label, value, onChange }: Props) {
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);
  const chosen = value.toLowerCase();
  const isOther = !Object.values(SWATCHES).includes(chosen);
  return (
    <Section title={label}>
      <View role="group" aria-label={label} style={styles.swatches}>
        {Object.entries(SWATCHES).map(([name, colour]) => (
          <Swatch
            key={name}
            name={name}
            colour={colour}
            isChosen={colour === chosen}
            onPress={() => onChange(colour)}
          />
        ))}
        <Swatch
          name="Other colour"
          colour={isOther ? chosen : undefined}
          isChosen={isOther}
          onPress={() => setIsTyping(true)}
        />
      </View>
      {isTyping && (
        <PromptSheet
          title={label}
          label="Hex code"
          initialValue={chosen}
          confirmLabel="Use colour"
          problemWith={problemWith}
          onSubmit={typed => onChange(asColour(typed))}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Section>
  );
}

interface SwatchProps {
  name: string;
  colour?: string;
  isChosen: boolean;
  onPress(): void;
}

function Swatch({ name, colour, isChosen, onPress }: SwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name}
      style={[styles.ring, isChosen && styles.chosen]}
      onPress={onPress}
      {...chosenState(isChosen)}
    >
      <View style={[styles.dot, { backgroundColor: colour }]}>
        {!colour && <Icon name="color-palette-outline" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 3,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.primary },
  dot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
