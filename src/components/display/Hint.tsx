import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { changeSettings } from '../../store/thunks/settings';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text, useServices } from '../common';

const HINT_MS = 4000;
const EXIT_HINTS = 3;

/** A line over the sign that goes by itself, since the crowd reads it too. */
export function Hint({ text, ms = HINT_MS }: { text: string; ms?: number }) {
  const styles = useStyles();
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  if (isOver) return null;
  return (
    <Text
      role="status"
      aria-live="polite"
      variant="label"
      centred
      style={styles.hint}
    >
      {text}
    </Text>
  );
}

/** Says how to leave, the first few times. */
export function ExitHint({ takesClicks }: { takesClicks: boolean }) {
  const dispatch = useAppDispatch();
  const { screen } = useServices();
  const { exitHintsShown } = useAppSelector(selectSettings);
  const [turn] = useState(exitHintsShown + 1);

  useEffect(() => {
    if (turn <= EXIT_HINTS) dispatch(changeSettings({ exitHintsShown: turn }));
  }, [dispatch, turn]);

  if (turn > EXIT_HINTS) return null;
  const atDesk = takesClicks ? 'press Esc' : 'press Esc or double-click';
  const how = screen.isHandheld()
    ? 'tap two fingers or swipe down from the top'
    : atDesk;
  return <Hint text={`To leave, ${how}`} />;
}

const useStyles = themedStyles(palette => ({
  hint: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
