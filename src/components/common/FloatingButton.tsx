import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';

/** The room a list leaves at its end, so the button covers nothing. */
export const FLOATING_CLEARANCE = 88;

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function FloatingButton(props: Props) {
  return <Button style={useStyles().button} {...props} />;
}

const useStyles = themedStyles(() => ({
  button: {
    position: 'absolute',
    right: SPACE.page,
    bottom: SPACE.page,
    minHeight: 56,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.35)',
  },
}));
