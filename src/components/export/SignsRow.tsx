import { useState } from 'react';
import type { Sign } from '../../types/sign';
import { ActionBar, Button, countOf, Icon, Row, Sheet } from '../common';
import { SignChecklist } from '../slides/SignChecklist';

interface Props {
  signs: Sign[];
  /** With none picked, all are exported. */
  picked: string[];
  onChange(picked: string[]): void;
}

/** Picks single signs of a deck, for a reprint. */
export function SignsRow({ signs, picked, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  function takeAll() {
    onChange([]);
    close();
  }
  const share = picked.length > 0 ? `${picked.length} of` : 'All';
  return (
    <>
      <Row
        label="Pick signs"
        detail={`${share} ${countOf(signs.length, 'sign')}`}
        icon="albums-outline"
        onPress={() => setIsOpen(true)}
      >
        <Icon name="chevron-forward" tone="muted" />
      </Row>
      {isOpen && (
        <Sheet tall title="Pick signs" onClose={close}>
          <SignChecklist signs={signs} ticked={picked} onChange={onChange} />
          <ActionBar>
            <Button
              label="All signs"
              variant="secondary"
              grows
              onPress={takeAll}
            />
            <Button
              label={`Use ${countOf(picked.length, 'sign')}`}
              disabled={picked.length === 0}
              grows
              onPress={close}
            />
          </ActionBar>
        </Sheet>
      )}
    </>
  );
}
