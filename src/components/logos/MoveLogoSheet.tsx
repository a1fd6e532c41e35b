import { useAppSelector } from '../../store/hooks';
import { selectFolderNames } from '../../store/slices/logoFoldersSlice';
import type { Logo } from '../../types/logo';
import { ActionMenu, type MenuAction } from '../common';

interface Props {
  logo: Logo;
  onMove(folder: string | null): void;
  onNewFolder(): void;
  onClose(): void;
}

export function MoveLogoSheet({ logo, onMove, onNewFolder, onClose }: Props) {
  const places = [null, ...useAppSelector(selectFolderNames)].map(
    (folder): MenuAction => ({
      label: folder ?? 'No folder',
      icon: folder ? 'folder-outline' : 'albums-outline',
      detail: folder === logo.folder ? 'Here now' : undefined,
      run: () => onMove(folder),
    }),
  );
  return (
    <ActionMenu
      title={`Move “${logo.name}”`}
      actions={[
        ...places,
        { label: 'New folder', icon: 'add', run: onNewFolder },
      ]}
      onClose={onClose}
    />
  );
}
