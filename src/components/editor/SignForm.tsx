import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { drawsName } from '../../sign/newSign';
import type { Sign, SignChanges } from '../../types/sign';
import { Card, Field, Form, SwitchRow } from '../common';
import { LogoSlots } from '../logos/LogoSlots';
import { MissingCharacters, useHyphenOffer } from '../sign';
import { StyleFields } from './StyleFields';
import { TitleFields } from './TitleFields';

interface Props {
  sign: Sign;
  onChange(changes: SignChanges): void;
  onSubmit(): void;
}

function NameField({ sign, onChange, onSubmit }: Props) {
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
    </>
  );
}

function apartFromName({ sign, ...handlers }: Props) {
  return { ...sign, ...handlers, nameText: '', title: '', updatedAt: '' };
}

/** None of these shows the name, so typing it leaves them be. */
const OtherFields = memo(
  function OtherFields({ sign, onChange, onSubmit }: Props) {
    return (
      <>
        <LogoSlots sign={sign} />
        {drawsName(sign) && <TitleFields value={sign} onChange={onChange} />}

        <Field
          label="Second line"
          enterKeyHint="go"
          placeholder="Company, flight or role"
          value={sign.detailText}
          onChangeText={detailText => onChange({ detailText })}
          onSubmitEditing={onSubmit}
        />
        <StyleFields sign={sign} onChange={onChange} />
      </>
    );
  },
  (before, after) => shallowEqual(apartFromName(before), apartFromName(after)),
);

export function SignForm(props: Props) {
  return (
    <Form>
      {drawsName(props.sign) && <NameField {...props} />}
      <OtherFields {...props} />
    </Form>
  );
}
