import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  asCustom,
  fieldOf,
  nudged,
  restacked,
  withLayer,
  withoutLayer,
  type PlaceField,
} from '../../sign/layerEdits';
import { useAppDispatch } from '../../store/hooks';
import {
  historyCleared,
  type Direction,
} from '../../store/slices/historySlice';
import { editAsStep, takeStep } from '../../store/thunks/layers';
import { saveNow } from '../../store/thunks/storage';
import type { Layer, Sign, SignChanges } from '../../types/sign';

/** The selection, and every edit of the custom editor as an undo step. */
export function useLayerEditor(sign: Sign, layers: Layer[]) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [selectedId, select] = useState<string>();

  useEffect(() => {
    dispatch(historyCleared());
    return () => void dispatch(saveNow());
  }, [dispatch]);

  const edit = (changes: SignChanges, burstKey?: string) =>
    dispatch(editAsStep(sign.id, changes, burstKey));

  function put(layer: Layer, burstKey?: string) {
    edit(asCustom(withLayer(layers, layer)), burstKey);
    select(layer.id);
  }

  return {
    sign,
    layers,
    selected: layers.find(layer => layer.id === selectedId),
    select,
    edit,
    put,
    nudge: (layer: Layer, field: PlaceField, percents: number) =>
      put(nudged(layer, field, percents), `${layer.id} place`),
    /** A layer with a role shows that field of the sign, so it edits the field. */
    write(layer: Layer, text: string) {
      const field = fieldOf(layer);
      const changes = field
        ? { ...asCustom(layers), [field]: text }
        : asCustom(withLayer(layers, { ...layer, text }));
      edit(changes, `${layer.id} text`);
    },
    remove: (layer: Layer) => edit(withoutLayer(sign, layers, layer)),
    restack: (layer: Layer, by: 1 | -1) =>
      edit(asCustom(restacked(layers, layer, by))),
    chooseLogo(layerId: string) {
      select(layerId);
      navigation.navigate('LogoPicker', { signId: sign.id, layerId });
    },
    step: (direction: Direction) => dispatch(takeStep(sign.id, direction)),
  };
}

export type LayerEditor = ReturnType<typeof useLayerEditor>;

export interface LayerProps {
  editor: LayerEditor;
  layer: Layer;
}
