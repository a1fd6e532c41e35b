export { toPdfImage, type Pause, type PdfImage } from './pdfImage';
export { PdfWriter } from './PdfWriter';
