export type PdfViewer = Record<string, never>;
