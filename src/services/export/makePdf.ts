import { faceOf, pageOf } from '../../formats/page';
import type { Page, PageSetup } from '../../types/export';
import type { Logo } from '../../types/logo';
import type { CappedFrame, Scene } from '../../types/scene';
import type { Sign } from '../../types/sign';
import { stopIfCancelled, type Job } from './job';
import { isPale, logoForPdf, type LogoSource } from './logos';
import { pacing } from './pacing';

export interface PageSource extends LogoSource {
  logosById: Record<string, Logo>;
  sceneOf(sign: Sign, frame: CappedFrame): Scene;
}

export const logosOn = ({ items }: Scene, { logosById }: PageSource) =>
  items.flatMap(item =>
    item.kind === 'logo' ? (logosById[item.logoId] ?? []) : [],
  );

export async function makePage(
  source: PageSource,
  sign: Sign,
  setup: PageSetup,
): Promise<Page> {
  const scene = source.sceneOf(sign, faceOf(sign, setup));
  const paleLogoIds = new Set<string>();
  for (const logo of setup.saveInk ? logosOn(scene, source) : []) {
    if (await isPale(source, logo)) paleLogoIds.add(logo.id);
  }
  return pageOf(scene, setup, paleLogoIds);
}

export async function makePdf(
  source: PageSource,
  { title, signs }: { title: string; signs: Sign[] },
  setup: PageSetup,
  job: Job,
): Promise<Uint8Array> {
  const { PdfWriter } = await import('../../formats/pdf');
  const pdf = new PdfWriter();
  const pause = pacing();
  for (const [index, sign] of signs.entries()) {
    const page = await makePage(source, sign, setup);
    for (const logo of logosOn(page.scene, source)) {
      pdf.addLogo(logo.fileUri, await logoForPdf(source, logo));
    }
    pdf.addPage(page);
    await pause()?.then(() => job.onProgress(index / signs.length));
    stopIfCancelled(job);
  }
  return pdf.finish(title);
}
