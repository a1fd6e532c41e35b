import { useState } from 'react';
import type { GalleryItem } from '../../store/gallery';
import { Header, IconButton } from '../common';
import { DeleteItemsSheet } from './DeleteItemsSheet';

interface Props {
  listed: GalleryItem[];
  ticked: ReadonlySet<string>;
  onChange(ticked: ReadonlySet<string> | undefined): void;
}

export function SelectionHeader({ listed, ticked, onChange }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  // What a search has hidden is not deleted unseen.
  const selected = listed.filter(item => ticked.has(item.id));
  const hasAll = selected.length > 0 && selected.length === listed.length;
  return (
    <Header title={`${selected.length} selected`}>
      <IconButton
        label={hasAll ? 'Select none' : 'Select all'}
        icon="checkmark-done"
        variant={hasAll ? 'tinted' : 'plain'}
        onPress={() =>
          onChange(new Set(hasAll ? [] : listed.map(({ id }) => id)))
        }
      />
      <IconButton
        label="Delete selected"
        icon="trash-outline"
        variant="danger"
        disabled={selected.length === 0}
        onPress={() => setIsConfirming(true)}
      />
      <IconButton
        label="Done"
        icon="close"
        onPress={() => onChange(undefined)}
      />
      {isConfirming && (
        <DeleteItemsSheet
          items={selected}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Header>
  );
}
