export const pdfViewerStandIn = () => ({});
