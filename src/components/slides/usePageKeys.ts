import { useKeys } from '../display/useKeys';

// Presentation clickers send Page Up and Page Down.
const STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  ' ': 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
  'Shift+ ': -1,
  Home: -Infinity,
  End: Infinity,
};

export function usePageKeys(turnBy: (pages: number) => void) {
  useKeys(key => {
    const step = STEPS[key];
    if (step) turnBy(step);
    return !!step;
  });
}
