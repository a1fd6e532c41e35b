import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectFolderNames } from '../../store/slices/logoFoldersSlice';
import { SPACE } from '../../theme';
import { Chip, ChipRow, IconButton } from '../common';
import { FolderMenu, type FolderStep } from './FolderMenu';

interface Props {
  /** Null stands for all logos. */
  folder: string | null;
  onChange(folder: string | null): void;
}

export function FolderChips({ folder, onChange }: Props) {
  const names = useAppSelector(selectFolderNames);
  const [step, setStep] = useState<FolderStep>();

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
                setStep('menu');
              }}
            />
          ))}
          <Chip label="New folder" icon="add" onPress={() => setStep('new')} />
        </ChipRow>
      </View>
      {names.length > 0 && (
        <IconButton
          label="More for folders"
          icon="ellipsis-horizontal"
          variant="secondary"
          onPress={() => setStep('menu')}
        />
      )}
      {step && (
        <FolderMenu
          folder={folder}
          step={step}
          onStep={setStep}
          onNamed={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  chips: { flex: 1 },
});
