import { faceOf, pictureFrameOf } from '../../formats/page';
import { stopIfCancelled, type Job } from '../../services/export/job';
import { logoForPdf } from '../../services/export/logos';
import {
  logosOn,
  makePage,
  makePdf,
  type PageSource,
} from '../../services/export/makePdf';
import type { ExportChoices, Page, PageSetup } from '../../types/export';
import type { Sign } from '../../types/sign';
import type { ExportItem } from '../exportItems';
import { selectLogosById } from '../slices/logosSlice';
import type { Thunk } from '../state';
import { storeExport } from './exports';
import { prepareScenes } from './scenes';

const pageSourceFor =
  (signs: Sign[]): Thunk<Promise<PageSource>> =>
  async (dispatch, getState, { files, images }) => {
    const { sceneOf } = await dispatch(prepareScenes(signs));
    return { files, images, sceneOf, logosById: selectLogosById(getState()) };
  };

/** The sign's page or, without a set-up, its PNG picture. */
export const previewPage =
  (sign: Sign, setup?: PageSetup): Thunk<Promise<Page>> =>
  async dispatch => {
    const source = await dispatch(pageSourceFor([sign]));
    if (!setup) {
      const frame = pictureFrameOf(sign);
      return { ...frame, scene: source.sceneOf(sign, frame), isTent: false };
    }
    const page = await makePage(source, sign, setup);
    // A phone needs a second for a large logo, so it starts while the user
    // chooses. If that fails, the export tries again and says why.
    for (const logo of logosOn(page.scene, source)) {
      logoForPdf(source, logo).catch(() => undefined);
    }
    return page;
  };

/** Makes the file, stores it, and opens the share sheet or the print dialog. */
export const exportItem =
  (
    item: ExportItem,
    kind: ExportChoices['format'],
    setup: PageSetup,
    job: Job,
  ): Thunk<Promise<void>> =>
  async (dispatch, _, { picture, print, share }) => {
    const { id: itemId, title, signs } = item;
    const [first] = signs;
    if (!first) return;
    const source = await dispatch(pageSourceFor(signs));
    const bytes = await (kind === 'png'
      ? picture.draw(source.sceneOf(first, pictureFrameOf(first)))
      : makePdf(source, item, setup, job));
    stopIfCancelled(job);

    const signIds = signs.map(sign => sign.id);
    const path = await dispatch(
      storeExport({ kind, itemId, signIds, title, bytes }),
    );
    stopIfCancelled(job);

    job.onProgress(undefined);
    const { width, height } = faceOf(first, setup);
    await (kind === 'print'
      ? print.open(path, width > height)
      : share.send(path));
  };
