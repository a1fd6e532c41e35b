import { File } from 'expo-file-system';
import { useEffect, useState } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfPagesProps, PdfViewer } from '../../services/pdfViewer';
import { fileUrl } from './files';
import { temporaryFile } from './temporaryFiles';

const STYLE = { flex: 1, backgroundColor: 'transparent' };

function Pages({ bytes, whileOpening, onProblem }: PdfPagesProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const copy = temporaryFile(path => new File(fileUrl(path)).write(bytes));
    copy.then(
      file => setUri(file.url),
      () => onProblem('noRoom'),
    );
    return () => void copy.then(file => file.release()).catch(() => undefined);
  }, [bytes, onProblem]);
  if (!uri) return whileOpening;
  return (
    <Pdf
      horizontal
      enablePaging
      enableTextSelection={false}
      source={{ uri }}
      style={STYLE}
      onError={({ message }) =>
        onProblem(message.startsWith('Password') ? 'locked' : 'damaged')
      }
    />
  );
}

export const pdfViewer: PdfViewer = { Pages };
