import { useAppDispatch } from '../../store/hooks';
import { replaceFolder } from '../../store/thunks/logoFolders';
import { ActionMenu, ConfirmSheet } from '../common';
import { FolderNameSheet } from './FolderNameSheet';

export type FolderStep = 'menu' | 'new' | 'rename' | 'remove';

interface Props {
  folder: string | null;
  step: FolderStep;
  onStep(next: FolderStep | undefined): void;
  onNamed(folder: string): void;
}

/** The open folder's menu, and the sheets that it leads to. */
export function FolderMenu({ folder, step, onStep, onNamed }: Props) {
  const dispatch = useAppDispatch();
  const close = () => onStep(undefined);

  if (step === 'menu') {
    return (
      <ActionMenu
        title={folder ?? 'Folders'}
        actions={[
          { label: 'New folder', icon: 'add', run: () => onStep('new') },
          {
            label: 'Rename folder',
            icon: 'pencil-outline',
            detail: folder ? undefined : 'Open a folder first',
            disabled: !folder,
            run: () => onStep('rename'),
          },
          {
            label: 'Remove folder',
            icon: 'trash-outline',
            isDestructive: true,
            disabled: !folder,
            run: () => onStep('remove'),
          },
        ]}
        onClose={close}
      />
    );
  }
  if (step === 'new')
    return <FolderNameSheet onNamed={onNamed} onClose={close} />;
  if (!folder) return null;
  return step === 'rename' ? (
    <FolderNameSheet folder={folder} onNamed={onNamed} onClose={close} />
  ) : (
    <ConfirmSheet
      title={`Remove “${folder}”?`}
      message="Its logos stay in the library, under All."
      confirmLabel="Remove"
      isDestructive
      onConfirm={() => dispatch(replaceFolder(folder, null))}
      onClose={close}
    />
  );
}
