import type { ComponentType, ReactNode } from 'react';
import type { Size } from '../types/scene';

export type PdfProblem = 'locked' | 'damaged' | 'noRoom' | 'viewerUnavailable';

export interface PdfPagesProps {
  bytes: Uint8Array;
  size: Size;
  whileOpening: ReactNode;
  /** The app's own pager, for a platform whose viewer doesn't turn pages. */
  pager(
    count: number,
    renderPage: (index: number, onDrawn: () => void) => ReactNode,
  ): ReactNode;
  onProblem(problem: PdfProblem): void;
}

export interface PdfViewer {
  Pages: ComponentType<PdfPagesProps>;
}
