import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { Field } from './Field';

interface Props {
  title: string;
  label: string;
  initialValue?: string;
  confirmLabel?: string;
  /** Returns why a value can't be used, if it can't. */
  problemWith?(value: string): string | undefined;
  onSubmit(value: string): void;
  onClose(): void;
}

/** Asks for one line of text, such as a new name. */
export function PromptSheet(props: Props) {
  const [text, setText] = useState(props.initialValue ?? '');
  const value = text.trim();
  const problem = props.problemWith?.(value);
  return (
    <ConfirmSheet
      title={props.title}
      confirmLabel={props.confirmLabel ?? 'Save'}
      canConfirm={value !== '' && !problem}
      onConfirm={() => props.onSubmit(value)}
      onClose={props.onClose}
    >
      {confirm => (
        <Field
          label={props.label}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          value={text}
          error={problem}
          onChangeText={setText}
          onSubmitEditing={confirm}
        />
      )}
    </ConfirmSheet>
  );
}
