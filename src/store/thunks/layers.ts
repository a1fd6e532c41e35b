import { keyOf } from '../../services/library/entries';
import { withoutReferences } from '../../services/library/references';
import { asCustom, centredLayer, withLayer } from '../../sign/layerEdits';
import type { Sign, SignChanges } from '../../types/sign';
import {
  editMade,
  selectNextStep,
  stepTaken,
  type Direction,
} from '../slices/historySlice';
import { selectLogos } from '../slices/logosSlice';
import { selectSign } from '../slices/signsSlice';
import type { RootState, Thunk } from '../state';
import { prepareScenes } from './scenes';
import { editSign } from './signs';

const valuesBefore = (sign: Sign, changes: SignChanges): SignChanges =>
  Object.fromEntries(Object.entries(sign).filter(([key]) => key in changes));

/** An edit that can be undone. Quick edits with one `burstKey` are one step. */
export const editAsStep =
  (signId: string, changes: SignChanges, burstKey?: string): Thunk =>
  (dispatch, getState) => {
    const sign = selectSign(getState(), signId);
    if (!sign) return;
    if (JSON.stringify({ ...sign, ...changes }) === JSON.stringify(sign))
      return;
    const burst = burstKey ? { key: burstKey, at: Date.now() } : undefined;
    dispatch(editMade({ before: valuesBefore(sign, changes), burst }));
    dispatch(editSign(signId, changes));
  };

/** A logo may have been deleted since a step was made. */
function withoutDeletedLogos(sign: Sign, state: RootState): Sign {
  const kept = new Set(selectLogos(state).map(({ id }) => keyOf('logos', id)));
  const mended = withoutReferences(sign, key => !kept.has(key));
  return mended && 'layers' in mended ? mended : sign;
}

export const takeStep =
  (signId: string, direction: Direction): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const sign = selectSign(state, signId);
    const step = selectNextStep(state, direction);
    if (!sign || !step) return;
    dispatch(stepTaken({ before: valuesBefore(sign, step), direction }));
    dispatch(
      editSign(signId, withoutDeletedLogos({ ...sign, ...step }, state)),
    );
  };

/** Puts a logo on a layer, and makes the layer if the sign has none by that id. */
export const setLayerLogo =
  (signId: string, layerId: string, logoId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const sign = selectSign(getState(), signId);
    if (!sign) return;
    const layers = (await dispatch(prepareScenes([sign]))).layersOf(sign);
    const layer =
      layers.find(({ id }) => id === layerId) ??
      centredLayer(sign, layerId, { kind: 'logo' });
    const slot = layer.role === 'logo2' ? 1 : 0;
    const changes = layer.role
      ? { logoIds: sign.logoIds.toSpliced(slot, 1, logoId) }
      : asCustom(withLayer(layers, { ...layer, logoId }));
    dispatch(editAsStep(signId, changes));
  };
