import { useNavigation } from '@react-navigation/native';
import { drawsName } from '../../sign/newSign';
import { useAppDispatch } from '../../store/hooks';
import {
  applyDesignToDeck,
  moveSlide,
  removeSlide,
} from '../../store/thunks/slides';
import type { Deck } from '../../types/deck';
import type { Sign } from '../../types/sign';
import { ActionMenu, type MenuAction } from '../common';
import { slideName } from './SlideRow';

interface Props {
  deck: Deck;
  sign: Sign;
  index: number;
  onClose(): void;
}

export function SlideMenu({ deck, sign, index, onClose }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const actions: MenuAction[] = [
    {
      label: 'Play from here',
      icon: 'play-outline',
      run: () => navigation.navigate('Play', { deckId: deck.id, start: index }),
    },
    {
      label: 'Display',
      icon: 'expand-outline',
      run: () => navigation.navigate('Display', { signId: sign.id }),
    },
    {
      label: 'Move up',
      icon: 'arrow-up-outline',
      disabled: index === 0,
      run: () => dispatch(moveSlide(deck.id, index, index - 1)),
    },
    {
      label: 'Move down',
      icon: 'arrow-down-outline',
      disabled: index === deck.signIds.length - 1,
      run: () => dispatch(moveSlide(deck.id, index, index + 1)),
    },
    {
      label: 'Use this design for all',
      icon: 'color-palette-outline',
      detail: drawsName(sign) ? undefined : 'It has no place for a name',
      disabled: !drawsName(sign) || deck.signIds.length === 1,
      run: () => dispatch(applyDesignToDeck(deck.id, sign)),
    },
    {
      label: 'Remove',
      icon: 'remove-circle-outline',
      isDestructive: true,
      run: () => dispatch(removeSlide(deck, index)),
    },
  ];
  return (
    <ActionMenu title={slideName(sign)} actions={actions} onClose={onClose} />
  );
}
