import { fontShelfOf } from '../../services/FontShelf';
import { layersOf } from '../../sign/arrange';
import { buildScene } from '../../sign/buildScene';
import { paragraphsOf } from '../../sign/content';
import { fontNeedsOf } from '../../sign/fonts/needs';
import type { CappedFrame, Scene } from '../../types/scene';
import type { Layer, Sign } from '../../types/sign';
import { selectLogosById } from '../slices/logosSlice';
import type { Thunk } from '../state';

export interface PreparedScenes {
  sceneOf(sign: Sign, frame: CappedFrame): Scene;
  /** The sign's own layers, or its template frozen into some. */
  layersOf(sign: Sign): Layer[];
  /** The characters that no font has. */
  missing: string[];
}

/** Loads the fonts for these signs, after which each is laid out at once. */
export const prepareScenes =
  (signs: Sign[]): Thunk<Promise<PreparedScenes>> =>
  async (_, getState, services) => {
    const fonts = fontShelfOf(services);
    const texts = signs.flatMap(sign => paragraphsOf(sign, true));
    const { faces, missing } = fontNeedsOf(texts, fonts.language);
    await fonts.load(faces);
    const logos = selectLogosById(getState());
    return {
      sceneOf: (sign, frame) => buildScene(sign, frame, { fonts, logos }),
      layersOf: sign => layersOf(sign, { fonts, logos }),
      missing,
    };
  };
