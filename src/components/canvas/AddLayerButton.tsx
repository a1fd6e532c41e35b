import { useState } from 'react';
import { LIMITS } from '../../constants/limits';
import { SWATCHES } from '../../constants/swatches';
import { newId } from '../../services/ids';
import { centredLayer } from '../../sign/layerEdits';
import { textColourOf } from '../../sign/looks';
import { useAppDispatch } from '../../store/hooks';
import { noticeShown } from '../../store/slices/noticeSlice';
import type { Layer } from '../../types/sign';
import { ActionMenu, IconButton, type MenuAction } from '../common';
import { KIND_ICONS, ROLE_NAMES } from './layerNames';
import type { LayerEditor } from './useLayerEditor';

const FULL = `A sign holds at most ${LIMITS.layers} layers. Delete one first.`;

function choicesFor({
  sign,
  layers,
  put,
  chooseLogo,
}: LayerEditor): MenuAction[] {
  const add = (fields: Partial<Layer>) => () =>
    put(centredLayer(sign, newId(), fields));
  const look = { fontFamily: sign.fontFamily, colour: textColourOf(sign) };
  const unplaced = (['name', 'detail'] as const).filter(
    role => !layers.some(layer => layer.role === role),
  );
  return [
    {
      label: 'Text',
      icon: KIND_ICONS.text,
      run: add({ ...look, text: 'Text' }),
    },
    { label: 'Logo', icon: KIND_ICONS.logo, run: () => chooseLogo(newId()) },
    {
      label: 'Shape',
      icon: KIND_ICONS.shape,
      run: add({ kind: 'shape', colour: SWATCHES.Blue }),
    },
    ...unplaced.map(role => ({
      label: ROLE_NAMES[role],
      detail: 'Changes with each guest',
      icon: 'person-outline' as const,
      run: add({ ...look, role }),
    })),
  ];
}

export function AddLayerButton({ editor }: { editor: LayerEditor }) {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const open = () =>
    editor.layers.length < LIMITS.layers
      ? setIsOpen(true)
      : dispatch(noticeShown({ text: FULL, isProblem: true }));
  return (
    <>
      <IconButton
        label="Add layer"
        icon="add"
        variant="primary"
        onPress={open}
      />
      {isOpen && (
        <ActionMenu
          title="Add layer"
          actions={choicesFor(editor)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
