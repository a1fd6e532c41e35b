import type { Frame } from '../types/scene';
import type { Sign } from '../types/sign';
import { arrange } from './arrange';
import { maxFontSizeOf } from './arrangeDetail';
import { paragraphOf, type Materials } from './content';
import { frameOf, LANDSCAPE, PORTRAIT } from './frames';
import { fitText } from './text/layOutText';
import { HYPHEN } from './text/splitWords';

const GAIN_WORTH_OFFERING = 1.1;

function nameSize(sign: Sign, frame: Frame, materials: Materials) {
  const name = arrange(sign, frame, materials).find(
    ({ layer }) => layer.kind === 'text' && layer.role === 'name',
  );
  if (!name) return 0;
  const paragraph = paragraphOf(sign, name.layer);
  const most = maxFontSizeOf(name.layer, frame);
  return fitText(paragraph, name.box, most, materials.fonts)?.fontSize ?? 0;
}

/** Whether breaking after a hyphen pays, in any way that the sign can be held. */
export function offersHyphenBreak(sign: Sign, materials: Materials): boolean {
  if (!HYPHEN.test(sign.nameText)) return false;
  const frames =
    sign.orientation === 'auto' ? [LANDSCAPE, PORTRAIT] : [frameOf(sign)];
  return frames.some(frame => {
    const sizeWith = (breakAtHyphen: boolean) =>
      nameSize({ ...sign, breakAtHyphen }, frame, materials);
    return sizeWith(true) / sizeWith(false) >= GAIN_WORTH_OFFERING;
  });
}
