import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { editSign } from '../../store/thunks/signs';
import type { Sign } from '../../types/sign';
import { ConfirmSheet, Field } from '../common';

function readTags(text: string): string[] {
  const tags = text.split(/[,，、،]/).map(tag => tag.trim());
  return [...new Set(tags.filter(Boolean))];
}

interface Props {
  sign: Sign;
  onClose(): void;
}

export function RenameSignSheet({ sign, onClose }: Props) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(sign.title);
  const [tags, setTags] = useState(sign.tags.join(', '));
  const title = typed.trim();

  function save() {
    const renamed = sign.renamed || title !== sign.title;
    dispatch(editSign(sign.id, { title, renamed, tags: readTags(tags) }));
  }

  return (
    <ConfirmSheet
      title="Rename"
      confirmLabel="Save"
      canConfirm={title !== ''}
      onConfirm={save}
      onClose={onClose}
    >
      {confirm => (
        <>
          <Field
            label="Title"
            autoFocus
            selectTextOnFocus
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={confirm}
          />
          <Field
            label="Tags"
            placeholder="VIP, Terminal 2"
            value={tags}
            onChangeText={setTags}
            onSubmitEditing={confirm}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
