import { Busy, Missing, useServices } from '../../components/common';
import { NoFile } from '../../components/transfer/NoFile';
import { PdfStage } from '../../components/transfer/PdfStage';
import { useArrival } from '../../components/transfer/useArrival';
import { useOutcome } from '../../components/transfer/useOutcome';
import { useAppSelector } from '../../store/hooks';
import { selectExport } from '../../store/slices/exportsSlice';
import type { ScreenProps } from '../../types/routes';

function SavedPdf({ path }: { path: string }) {
  const { files } = useServices();
  const { value: bytes, error } = useOutcome(() => files.read(path));
  if (error) return <Missing what="PDF" />;
  return bytes ? <PdfStage bytes={bytes} /> : <Busy label="Opening the PDF" />;
}

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>) {
  const exportId = route.params?.exportId ?? '';
  const saved = useAppSelector(state => selectExport(state, exportId));
  const file = useArrival('PdfViewer');
  if (file) return <PdfStage key={file.id} bytes={file.bytes} />;
  if (saved) return <SavedPdf key={saved.path} path={saved.path} />;
  if (exportId) return <Missing what="PDF" />;
  return <NoFile heading="PDF" title="No file is open" />;
}
