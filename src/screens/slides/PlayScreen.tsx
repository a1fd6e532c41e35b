import {
  Button,
  EmptyState,
  Missing,
  Screen,
  useGoBack,
} from '../../components/common';
import { Stage } from '../../components/display/Stage';
import { Pager } from '../../components/slides/Pager';
import { Slide } from '../../components/slides/Slide';
import { resolveOrientation } from '../../sign/frames';
import { useAppSelector } from '../../store/hooks';
import { selectDeck, selectDeckSigns } from '../../store/slices/decksSlice';
import type { ScreenProps } from '../../types/routes';
import type { Orientation, Sign } from '../../types/sign';

/** One lock for the whole deck, so the screen never flips between slides. */
function orientationOf(signs: Sign[]): Orientation {
  const locks = new Set(signs.map(resolveOrientation));
  locks.delete('auto');
  const [lock = 'auto', rival] = locks;
  return rival ? 'auto' : lock;
}

export function PlayScreen({ navigation, route }: ScreenProps<'Play'>) {
  const { deckId, start } = route.params;
  const goBack = useGoBack();
  const deck = useAppSelector(state => selectDeck(state, deckId));
  const signs = useAppSelector(state => selectDeckSigns(state, deckId));

  if (!deck) return <Missing what="deck" />;
  if (signs.length === 0) {
    return (
      <Screen>
        <EmptyState icon="albums-outline" title="Add signs to play.">
          <Button label="Back" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Stage orientation={orientationOf(signs)} onExit={goBack}>
      {(frame, isTurned) => (
        <Pager
          count={signs.length}
          start={Math.trunc(start || 0)}
          frame={frame}
          isTurned={isTurned}
          onPageSettled={index => navigation.setParams({ start: index })}
          renderPage={(index, onReady) => {
            const sign = signs[index];
            return (
              sign && <Slide sign={sign} frame={frame} onReady={onReady} />
            );
          }}
        />
      )}
    </Stage>
  );
}
