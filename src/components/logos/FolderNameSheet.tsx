import { fold } from '../../sign/search';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFolderNames } from '../../store/slices/logoFoldersSlice';
import { createFolder, replaceFolder } from '../../store/thunks/logoFolders';
import { PromptSheet } from '../common';

// These stand beside the folders, as a chip or in the Move sheet.
const RESERVED = ['All', 'No folder', 'New folder'];

interface Props {
  /** The folder to rename. Without one, the sheet makes a new folder. */
  folder?: string;
  onNamed(name: string): void;
  onClose(): void;
}

export function FolderNameSheet({ folder, onNamed, onClose }: Props) {
  const dispatch = useAppDispatch();
  const taken = [...RESERVED, ...useAppSelector(selectFolderNames)]
    .filter(name => name !== folder)
    .map(fold);
  return (
    <PromptSheet
      title={folder ? 'Rename folder' : 'New folder'}
      label="Folder name"
      initialValue={folder}
      confirmLabel={folder ? 'Save' : 'Create'}
      problemWith={name =>
        taken.includes(fold(name)) ? 'That name is already in use.' : undefined
      }
      onSubmit={name => {
        if (folder) dispatch(replaceFolder(folder, name));
        else dispatch(createFolder(name));
        onNamed(name);
      }}
      onClose={onClose}
    />
  );
}
