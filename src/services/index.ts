import type { FontFiles } from './fonts';
import type { Screen } from './screen';
import type { Tv } from './tv';
import type { Audio } from './audio';
import type { ImageSources } from './imageSources';
import type { Images } from './images';
import type { Download } from './download';
import type { Share } from './share';
import type { Print } from './print';
import type { Picture } from './picture';
import type { Motion } from './motion';
import type { Gradient } from './gradient';
import type { Incoming } from './incoming';
import type { PdfViewer } from './pdfViewer';
import type { FilePicker } from './filePicker';
import type { FileStore } from './files';
import type { KeyValueStore } from './keyValue';
import type { Windows } from './windows';

/** Everything that differs by platform. An entry point hands it to the app. */
export interface Services {
  keyValue: KeyValueStore;
  files: FileStore;
  filePicker: FilePicker;
  windows?: Windows;
  locale: { language: string | null; region: string | null };
  fonts: FontFiles;
  screen: Screen;
  tv: Tv;
  audio: Audio;
  imageSources: ImageSources;
  images: Images;
  download: Download;
  share: Share;
  print: Print;
  picture: Picture;
  motion: Motion;
  gradient: Gradient;
  incoming: Incoming;
  pdfViewer: PdfViewer;
}
