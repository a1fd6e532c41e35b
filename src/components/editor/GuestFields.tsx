import type { Sign, SignChanges } from '../../types/sign';
import { Card, Field, SwitchRow } from '../common';
import { MissingCharacters, useHyphenOffer } from '../sign';
import { TitleFields } from './TitleFields';

interface Props {
  sign: Sign;
  onChange(changes: SignChanges): void;
  onSubmit(): void;
}

export function GuestFields({ sign, onChange, onSubmit }: Props) {
  const gainsByHyphen = useHyphenOffer(sign);
  return (
    <>
      <Field
        label="Name"
        autoFocus
        enterKeyHint="go"
        placeholder="Who are you meeting?"
        value={sign.nameText}
        onChangeText={nameText => onChange({ nameText })}
        onSubmitEditing={onSubmit}
      />
      <MissingCharacters signs={[sign]} />
      {(gainsByHyphen || sign.breakAtHyphen) && (
        <Card>
          <SwitchRow
            label="Break at hyphen"
            detail="Makes this name larger"
            icon="return-down-back"
            value={sign.breakAtHyphen}
            onChange={breakAtHyphen => onChange({ breakAtHyphen })}
          />
        </Card>
      )}
      <TitleFields value={sign} onChange={onChange} />
      <Field
        label="Second line"
        enterKeyHint="go"
        placeholder="Company, flight or role"
        value={sign.detailText}
        onChangeText={detailText => onChange({ detailText })}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
