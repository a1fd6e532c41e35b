import { ExternalDisplay } from '../../../modules/external-display';
import type { Tv } from '../../services/tv';
import type { Scene } from '../../types/scene';
import { picture } from './picture';

// A 4K picture takes four times the memory, and looks the same across a room.
const LONGEST_SIDE = 1920;

let wanted: Scene | undefined;

async function pictureSize() {
  const [display] = (await ExternalDisplay?.list()) ?? [];
  if (!display) return undefined;
  const { width, height } = display;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

export const tv: Tv = {
  open: pictureSize,
  onChange(listener) {
    const watch = ExternalDisplay?.addListener('onChange', () => {
      pictureSize().then(listener, () => listener(undefined));
    });
    return () => watch?.remove();
  },
  async show({ scene }) {
    wanted = scene;
    const png = await picture.draw(scene);
    // Stop or Next may have been pressed while it was drawn.
    if (wanted === scene) await ExternalDisplay?.show(png);
  },
  close() {
    wanted = undefined;
    void ExternalDisplay?.clear();
  },
};
