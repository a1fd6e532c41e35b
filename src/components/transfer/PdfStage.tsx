import { useState } from 'react';
import type { PdfProblem } from '../../services/pdfViewer';
import { Busy, useGoBack, useServices } from '../common';
import { Stage } from '../display/Stage';
import { Pager } from '../slides/Pager';
import { NoFile } from './NoFile';

const PROBLEMS: Record<PdfProblem, { title: string; message: string }> = {
  locked: {
    title: 'This PDF is locked',
    message: 'It needs a password. Ask for a copy without one.',
  },
  damaged: {
    title: 'This PDF is damaged',
    message: 'Ask for it to be sent again, or save it again.',
  },
  viewerUnavailable: {
    title: "The viewer couldn't be loaded",
    message: 'Go online and reload Hailcard. After that it works offline.',
  },
  noRoom: {
    title: 'No room to open this PDF',
    message: 'Free up space, then open it again.',
  },
};

export function PdfStage({ bytes }: { bytes: Uint8Array }) {
  const { Pages } = useServices().pdfViewer;
  const goBack = useGoBack();
  const [problem, setProblem] = useState<PdfProblem>();
  if (problem) return <NoFile isProblem heading="PDF" {...PROBLEMS[problem]} />;
  return (
    <Stage orientation="auto" onExit={goBack}>
      {(frame, isTurned) => (
        <Pages
          bytes={bytes}
          size={frame}
          whileOpening={<Busy label="Opening the PDF" />}
          pager={(count, renderPage) => (
            <Pager {...{ count, frame, isTurned, renderPage }} />
          )}
          onProblem={setProblem}
        />
      )}
    </Stage>
  );
}
