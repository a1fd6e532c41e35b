import { LIMITS, MEGABYTE } from '../../constants/limits';
import { imageTypeOf } from '../../formats/image';
import { messageFor, Refusal } from '../../types/refusal';
import type { Download, ResponseHead } from '../download';
import type { OutsideFile } from '../filePicker';

const NOT_A_LINK = 'Enter a link that starts with http:// or https://.';
const OFFLINE = 'No connection – try Photos or Files.';
const NOT_AN_IMAGE = "That link isn't an image.";
const TOO_LARGE = `That image is too large. The limit for a link is ${LIMITS.logoLinkBytes / MEGABYTE} MB.`;
const TOO_SLOW = `That link took longer than ${LIMITS.logoLinkMs / 1000} seconds. Try again, or use Photos or Files.`;
export const UNREACHABLE =
  "That site couldn't be reached. Check the link and try again.";

/** People leave out the scheme, as an address bar lets them. */
function addressOf(typed: string): URL {
  const text = typed.trim();
  const startsWithHost = /^[^\s/:.]+(\.[^\s/:.]+)+(:\d+)?(\/|$)/.test(text);
  const address = startsWithHost ? `https://${text}` : text;
  if (!/^https?:\/\//i.test(address) || !URL.canParse(address)) {
    throw new Refusal(NOT_A_LINK);
  }
  return new URL(address);
}

function fileNameOf({ pathname }: URL): string {
  const name = pathname.slice(pathname.lastIndexOf('/') + 1);
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

const problemWithSize = (bytes: number) =>
  bytes > LIMITS.logoLinkBytes ? TOO_LARGE : undefined;

function problemWithHead({ status, header }: ResponseHead) {
  if (status < 200 || status > 299) {
    return `That site answered with error ${status}. Check the link.`;
  }
  const type = header('content-type');
  if (type && !/^image\//i.test(type)) return NOT_AN_IMAGE;
  return problemWithSize(Number(header('content-length')));
}

async function getWithinLimits(
  download: Download,
  url: URL,
  request: AbortController,
) {
  let problem: string | undefined;
  function stopOn(found: string | undefined) {
    problem ??= found;
    if (problem) request.abort();
  }
  const timer = setTimeout(() => stopOn(TOO_SLOW), LIMITS.logoLinkMs);
  try {
    const bytes = await download.get(url.href, {
      signal: request.signal,
      onHead: head => stopOn(problemWithHead(head)),
      onProgress: count => stopOn(problemWithSize(count)),
    });
    stopOn(problemWithSize(bytes.length));
    if (!request.signal.aborted) return bytes;
  } catch (error) {
    problem ??= (await download.isOffline())
      ? OFFLINE
      : messageFor(error, UNREACHABLE);
  } finally {
    clearTimeout(timer);
  }
  throw new Refusal(problem ?? UNREACHABLE);
}

/** The image behind a typed link. Aborting `request` cancels the download. */
export async function fetchLinkedImage(
  download: Download,
  typed: string,
  request = new AbortController(),
): Promise<OutsideFile> {
  const url = addressOf(typed);
  if (await download.isOffline()) throw new Refusal(OFFLINE);
  const bytes = await getWithinLimits(download, url, request);
  if (!imageTypeOf(bytes)) throw new Refusal(NOT_AN_IMAGE);
  return {
    name: fileNameOf(url),
    size: bytes.length,
    read: async () => bytes,
    release: async () => undefined,
  };
}
