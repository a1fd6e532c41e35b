import { button } from './app';

/** The name and type say nothing, so the app has only the content to go by. */
export async function openFile(page, bytes) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Open file').last().click();
  const mimeType = 'application/octet-stream';
  const file = { name: 'attachment.bin', mimeType, buffer: Buffer.from(bytes) };
  await (await choosing).setFiles(file);
}
