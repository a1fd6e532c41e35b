import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { isDeck, type GalleryItem } from '../../store/gallery';
import { SPACE, themedStyles, TOUCH_TARGET } from '../../theme';
import { Card, Icon, IconButton, Text, Touchable } from '../common';
import { SignThumbnail } from '../sign';
import { DeckCover } from './DeckCover';
import { editedLabel } from './editedLabel';

interface Props {
  item: GalleryItem;
  width: number;
  /** Set only in select mode. */
  isSelected: boolean | undefined;
  onToggle(id: string): void;
  onMenu(item: GalleryItem): void;
}

export const GalleryCard = memo(function GalleryCard(props: Props) {
  const { item, isSelected, onToggle, onMenu } = props;
  const styles = useStyles();
  const { navigate } = useNavigation();
  const isSelecting = isSelected !== undefined;
  // Inside the card's border.
  const size = {
    width: props.width - 2,
    height: Math.round(props.width * 0.56),
  };

  const edit = () =>
    isDeck(item)
      ? navigate('DeckEditor', { deckId: item.id })
      : navigate('QuickEditor', { signId: item.id });
  const show = () =>
    isDeck(item)
      ? navigate('Play', { deckId: item.id })
      : navigate('Display', { signId: item.id });

  return (
    <Card highlighted={isSelected}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={item.title}
        aria-checked={isSelected}
        style={styles.face}
        onPress={isSelecting ? () => onToggle(item.id) : edit}
        onLongPress={isSelecting ? undefined : () => onMenu(item)}
      >
        <View style={[styles.cover, size]}>
          {isDeck(item) ? (
            <DeckCover deck={item} {...size} />
          ) : (
            <SignThumbnail sign={item} {...size} />
          )}
        </View>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {item.title}
        </Text>
        <View style={styles.facts}>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {editedLabel(item.updatedAt)}
          </Text>
        </View>
        {isSelecting && (
          <View style={[styles.corner, styles.tick]}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={isSelected ? 'primary' : 'muted'}
            />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <View style={styles.corner}>
          <IconButton
            label={`${isDeck(item) ? 'Play' : 'Display'} ${item.title}`}
            icon={isDeck(item) ? 'play' : 'expand'}
            variant="tinted"
            disabled={isDeck(item) && item.signIds.length === 0}
            onPress={show}
          />
          <IconButton
            label={`More for ${item.title}`}
            icon="ellipsis-vertical"
            onPress={() => onMenu(item)}
          />
        </View>
      )}
    </Card>
  );
});

const useStyles = themedStyles(palette => ({
  // The card clips, so the keyboard's focus ring goes inside it.
  face: { outlineOffset: -3, paddingBottom: 6 },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.raised,
  },
  title: { paddingHorizontal: SPACE.m, paddingTop: SPACE.s, paddingBottom: 4 },
  facts: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACE.m,
    paddingRight: 2 * TOUCH_TARGET,
  },
  corner: { position: 'absolute', right: 0, bottom: 6, flexDirection: 'row' },
  tick: { padding: 10 },
}));
