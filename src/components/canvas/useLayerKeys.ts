import type { PlaceField } from '../../sign/layerEdits';
import type { Direction } from '../../store/slices/historySlice';
import { useKeys } from '../display/useKeys';
import type { LayerEditor } from './useLayerEditor';

const STEPS: Record<string, Direction> = {
  'Mod+z': 'undo',
  'Mod+Shift+z': 'redo',
  'Mod+y': 'redo',
};

const NUDGES: Record<string, [PlaceField, number]> = {
  ArrowLeft: ['x', -1],
  ArrowRight: ['x', 1],
  ArrowUp: ['y', -1],
  ArrowDown: ['y', 1],
  'Shift+ArrowLeft': ['w', -1],
  'Shift+ArrowRight': ['w', 1],
  'Shift+ArrowUp': ['h', -1],
  'Shift+ArrowDown': ['h', 1],
};

export function useLayerKeys(editor: LayerEditor) {
  const { selected } = editor;
  useKeys(key => {
    const step = STEPS[key];
    const nudge = NUDGES[key];
    if (step) editor.step(step);
    else if (!selected) return false;
    else if (nudge) editor.nudge(selected, ...nudge);
    else if (key === 'Delete' || key === 'Backspace') editor.remove(selected);
    else return false;
    return true;
  });
}
