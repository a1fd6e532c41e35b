import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSign } from '../../store/slices/signsSlice';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import type { Deck } from '../../types/deck';
import type { Size } from '../../types/scene';
import { countOf, Icon, Text } from '../common';
import { SignThumbnail } from '../sign';

/** The thumbnail of the deck's first sign, with a badge for the sign count. */
export function DeckCover({ deck, ...size }: Size & { deck: Deck }) {
  const styles = useStyles();
  const firstSign = useAppSelector(state =>
    selectSign(state, deck.signIds[0] ?? ''),
  );
  return (
    <>
      {firstSign ? (
        <SignThumbnail sign={firstSign} {...size} />
      ) : (
        <Icon name="layers-outline" size={28} tone="muted" />
      )}
      <View style={styles.badge}>
        <Icon name="layers" size={12} tone="primary" />
        <Text variant="small">{countOf(deck.signIds.length, 'sign')}</Text>
      </View>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  badge: {
    position: 'absolute',
    left: 0,
    bottom: -1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    paddingTop: SPACE.xs,
    borderTopRightRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
}));
