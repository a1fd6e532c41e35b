import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';
import type {
  PdfPagesProps,
  PdfProblem,
  PdfViewer,
} from '../../services/pdfViewer';

const CANVAS_STYLE = {
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

const PROBLEM_BY_ERROR_NAME: Record<string, PdfProblem> = {
  PasswordException: 'locked',
  InvalidPDFException: 'damaged',
  UnknownErrorException: 'damaged',
};

async function startOpening(bytes: Uint8Array) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
  return pdfjs.getDocument({
    // The worker takes the buffer away.
    data: bytes.slice(),
    cMapUrl: '/pdfjs/cmaps/',
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    wasmUrl: '/pdfjs/wasm/',
    iccUrl: '/pdfjs/iccs/',
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
}

interface PageProps extends Pick<PdfPagesProps, 'size' | 'onProblem'> {
  pdf: PDFDocumentProxy;
  number: number;
  onDrawn(): void;
}

function Page({ pdf, number, size, onDrawn, onProblem }: PageProps) {
  const { width, height } = size;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    let isWanted = true;
    let drawing: RenderTask | undefined;
    async function draw() {
      const page = await pdf.getPage(number);
      const canvas = canvasRef.current;
      if (!isWanted || !canvas) return;
      const paper = page.getViewport({ scale: 1 });
      const fit = Math.min(width / paper.width, height / paper.height);
      const viewport = page.getViewport({ scale: fit * devicePixelRatio });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      drawing = page.render({ canvas, viewport });
      await drawing.promise.finally(() => page.cleanup());
      onDrawn();
    }
    draw().catch(() => isWanted && onProblem('damaged'));
    return () => {
      isWanted = false;
      drawing?.cancel();
    };
  }, [pdf, number, width, height, onDrawn, onProblem]);
  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${number}`}
      style={CANVAS_STYLE}
    />
  );
}

function Pages({ bytes, whileOpening, pager, ...props }: PdfPagesProps) {
  const { onProblem } = props;
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  useEffect(() => {
    const opening = startOpening(bytes);
    opening
      .then(task => task.promise)
      .then(
        pdfDocument =>
          pdfDocument.numPages > 0 ? setPdf(pdfDocument) : onProblem('damaged'),
        (error: Error) =>
          onProblem(PROBLEM_BY_ERROR_NAME[error.name] ?? 'viewerUnavailable'),
      );
    return () =>
      void opening.then(task => task.destroy()).catch(() => undefined);
  }, [bytes, onProblem]);
  if (!pdf) return whileOpening;
  return pager(pdf.numPages, (index, onDrawn) => (
    <Page pdf={pdf} onDrawn={onDrawn} number={index + 1} {...props} />
  ));
}

export const pdfViewer: PdfViewer = { Pages };
