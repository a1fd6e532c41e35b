import type { Incoming } from '../../services/incoming';
import { outsideFile } from './filePicker';

// Text dragged into a field stays the browser's business.
function acceptFiles(event: DragEvent) {
  if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
}

export const incoming: Incoming = {
  listen(onFiles) {
    function drop(event: DragEvent) {
      acceptFiles(event);
      const files = Array.from(event.dataTransfer?.files ?? [], file =>
        outsideFile(file, file.name),
      );
      if (files.length > 0) onFiles(Promise.resolve(files));
    }
    window.addEventListener('dragover', acceptFiles);
    window.addEventListener('drop', drop);
    return () => {
      window.removeEventListener('dragover', acceptFiles);
      window.removeEventListener('drop', drop);
    };
  },
};
