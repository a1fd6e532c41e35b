import type { Page } from '../../types/export';
import type { SplitPng } from '../png/splitAlpha';
import { addImage } from './addImage';
import { drawScene } from './drawScene';
import { PdfFile, ref } from './PdfFile';
import { PdfFonts } from './PdfFonts';
import { fillColour, textString } from './syntax';

/** Writes each page as it comes, so a long deck's scenes are never all in memory. */
export class PdfWriter {
  private readonly file = new PdfFile();
  private readonly fonts = new PdfFonts(this.file);
  private readonly tree = this.file.reserve();
  private readonly resources = this.file.reserve();
  private readonly logoIds = new Map<string, number>();
  private readonly pageIds: number[] = [];

  /** Comes before a page that shows the logo. Each is stored once. */
  addLogo(path: string, image: SplitPng): void {
    if (this.logoIds.has(path)) return;
    this.logoIds.set(path, addImage(this.file, image));
  }

  addPage({ width, height, scene, isTent }: Page): void {
    const face = drawScene(scene, this.fonts, this.logoIds);
    const farFace = isTent ? `\n-1 0 0 -1 ${width} ${height} cm\n${face}` : '';
    const ground = `${fillColour(scene.background)} 0 0 ${width} ${height} re f\n`;
    const contents = this.file.addStream('', `q ${ground}${face}${farFace} Q`);
    this.pageIds.push(
      this.file.add(
        `/Type/Page/Parent ${ref(this.tree)}/MediaBox[0 0 ${width} ${height}]` +
          `/Resources ${ref(this.resources)}/Contents ${ref(contents)}`,
      ),
    );
  }

  finish(title: string): Uint8Array {
    const { file, pageIds } = this;
    const logos = Array.from(this.logoIds.values(), id => `/L${id} ${ref(id)}`);
    file.add(
      `/Font<<${this.fonts.finish()}>>/XObject<<${logos.join('')}>>`,
      this.resources,
    );
    file.add(
      `/Type/Pages/Count ${pageIds.length}/Kids[${pageIds.map(ref).join('\n')}]`,
      this.tree,
    );
    // Printed on both sides, a sheet would carry two guests.
    const catalog = file.add(
      `/Type/Catalog/Pages ${ref(this.tree)}/ViewerPreferences<</Duplex/Simplex>>`,
    );
    const info = file.add(`/Title${textString(title)}/Producer(Hailcard)`);
    return file.finish(`/Root ${ref(catalog)}/Info ${ref(info)}`);
  }
}
