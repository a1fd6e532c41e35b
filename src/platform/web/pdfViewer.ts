import type { PdfViewer } from '../../services/pdfViewer';

export const pdfViewer: PdfViewer = {};
