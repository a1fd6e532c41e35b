import type { Services } from '../../services';
import { keyValue } from '../shared/keyValue';
import { locale } from '../shared/locale';
import { audio } from './audio';
import { download } from './download';
import { filePicker } from './filePicker';
import { files } from './files';
import { fonts } from './fonts';
import { gradient } from './gradient';
import { imageSources } from './imageSources';
import { images } from './images';
import { createIncoming } from './incoming';
import { motion } from './motion';
import { pdfViewer } from './pdfViewer';
import { picture } from './picture';
import { print } from './print';
import { screen } from './screen';
import { share } from './share';
import { tv } from './tv';

export const createNativeServices = (): Services => ({
  keyValue,
  locale,
  files,
  filePicker,
  fonts,
  screen,
  tv,
  audio,
  imageSources,
  images,
  download,
  share,
  print,
  picture,
  motion,
  gradient,
  incoming: createIncoming(),
  pdfViewer,
});
