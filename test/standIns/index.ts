import { keyValueStandIn } from './keyValue';
import { filesStandIn } from './files';
import { filePickerStandIn } from './filePicker';
import { fontsStandIn } from './fonts';
import { screenStandIn } from './screen';
import { tvStandIn } from './tv';
import { audioStandIn } from './audio';
import { imageSourcesStandIn } from './imageSources';
import { imagesStandIn } from './images';
import { downloadStandIn } from './download';
import { shareStandIn } from './share';
import { printStandIn } from './print';
import { pictureStandIn } from './picture';
import { motionStandIn } from './motion';
import { gradientStandIn } from './gradient';
import { incomingStandIn } from './incoming';
import { pdfViewerStandIn } from './pdfViewer';

export const standInServices = () => ({
  locale: { language: 'en', region: 'GB' },
  keyValue: keyValueStandIn(),
  files: filesStandIn(),
  filePicker: filePickerStandIn(),
  fonts: fontsStandIn(),
  screen: screenStandIn(),
  tv: tvStandIn(),
  audio: audioStandIn(),
  imageSources: imageSourcesStandIn(),
  images: imagesStandIn(),
  download: downloadStandIn(),
  share: shareStandIn(),
  print: printStandIn(),
  picture: pictureStandIn(),
  motion: motionStandIn(),
  gradient: gradientStandIn(),
  incoming: incomingStandIn(),
  pdfViewer: pdfViewerStandIn(),
});
