import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFolderNames } from '../../store/slices/logoFoldersSlice';
import { replaceFolder } from '../../store/thunks/logoFolders';
import { SPACE } from '../../theme';
import { ActionMenu, Chip, ChipRow, ConfirmSheet, IconButton } from '../common';
import { FolderNameSheet } from './FolderNameSheet';

interface Props {
  /** Null stands for all logos. */
  folder: string | null;
  onChange(folder: string | null): void;
}

/** Filters by folder, and makes, renames and removes folders. */
export function FolderChips({ folder, onChange }: Props) {
  const dispatch = useAppDispatch();
  const names = useAppSelector(selectFolderNames);
  const [sheet, setSheet] = useState<'new' | 'menu' | 'rename' | 'remove'>();
  const close = () => setSheet(undefined);

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow label="Folders" scrolls>
          <Chip label="All" selected={!folder} onPress={() => onChange(null)} />
          {names.map(name => (
            <Chip
              key={name}
              label={name}
              selected={name === folder}
              onPress={() => onChange(name)}
              onLongPress={() => {
                onChange(name);
                setSheet('menu');
              }}
            />
          ))}
          <Chip label="New folder" icon="add" onPress={() => setSheet('new')} />
        </ChipRow>
      </View>
      {sheet === 'new' && (
        <FolderNameSheet onNamed={onChange} onClose={close} />
      )}
      {folder !== null && (
        <>
          <IconButton
            label={`More for folder ${folder}`}
            icon="ellipsis-horizontal"
            variant="secondary"
            onPress={() => setSheet('menu')}
          />
          {sheet === 'menu' && (
            <ActionMenu
              title={folder}
              actions={[
                {
                  label: 'Rename folder',
                  icon: 'pencil-outline',
                  run: () => setSheet('rename'),
                },
                {
                  label: 'Remove folder',
                  icon: 'trash-outline',
                  isDestructive: true,
                  run: () => setSheet('remove'),
                },
              ]}
              onClose={close}
            />
          )}
          {sheet === 'rename' && (
            <FolderNameSheet
              folder={folder}
              onNamed={onChange}
              onClose={close}
            />
          )}
          {sheet === 'remove' && (
            <ConfirmSheet
              title={`Remove “${folder}”?`}
              message="Its logos stay in the library, under All."
              confirmLabel="Remove"
              isDestructive
              onConfirm={() => dispatch(replaceFolder(folder, null))}
              onClose={close}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  chips: { flex: 1 },
});
