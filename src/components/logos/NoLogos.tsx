import { Button, EmptyState } from '../common';

const REASONS = {
  library: {
    icon: 'image-outline',
    title: 'No logos yet',
    message: 'Import a logo once, and use it on any sign.',
  },
  folder: {
    icon: 'folder-open-outline',
    title: 'This folder is empty',
    message: 'Import a logo into it, or move one here from its More menu.',
  },
  search: {
    icon: 'search-outline',
    title: 'No logos match',
    message: 'Try another word or folder, or import the logo.',
  },
} as const;

interface Props {
  reason: keyof typeof REASONS;
  onImport(): void;
}

export function NoLogos({ reason, onImport }: Props) {
  return (
    <EmptyState {...REASONS[reason]}>
      <Button label="Import" icon="add" onPress={onImport} />
    </EmptyState>
  );
}
