// All that needs compression, so that it loads as one piece on first use.
export { hasPaleOutline } from '../png/hasPaleOutline';
export { splitAlpha } from '../png/splitAlpha';
export { PdfWriter } from './PdfWriter';
