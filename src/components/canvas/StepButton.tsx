import { useAppSelector } from '../../store/hooks';
import {
  selectNextStep,
  type Direction,
} from '../../store/slices/historySlice';
import { IconButton } from '../common';

interface Props {
  direction: Direction;
  onStep(direction: Direction): void;
}

export function StepButton({ direction, onStep }: Props) {
  const canStep = useAppSelector(state => !!selectNextStep(state, direction));
  return (
    <IconButton
      label={direction === 'undo' ? 'Undo' : 'Redo'}
      icon={`arrow-${direction}-outline`}
      disabled={!canStep}
      onPress={() => onStep(direction)}
    />
  );
}
