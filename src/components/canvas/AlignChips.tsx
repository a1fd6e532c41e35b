import { ChipChoice } from '../common';
import type { LayerProps } from './useLayerEditor';

const ALIGNMENTS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
] as const;

export function AlignChips({ editor, layer }: LayerProps) {
  return (
    <ChipChoice
      label="Alignment"
      options={ALIGNMENTS}
      value={layer.align}
      onChange={align => editor.put({ ...layer, align })}
    />
  );
}
