import { useState } from 'react';
import type { Design } from '../../../sign/newSign';
import type { Sign } from '../../../types/sign';
import { Card, Icon, Row } from '../../common';
import { DesignSheet } from '../DesignSheet';
import { SmallSign } from '../SmallSign';

interface Props {
  /** The first guest's sign, in the design now chosen. */
  example: Sign;
  onPick(design: Design): void;
}

export function DesignButton({ example, onPick }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <Row
        label="Design"
        detail="A template, or a sign you have"
        onPress={() => setIsOpen(true)}
      >
        <SmallSign sign={example} />
        <Icon name="chevron-forward" tone="muted" />
      </Row>
      {isOpen && (
        <DesignSheet onPick={onPick} onClose={() => setIsOpen(false)} />
      )}
    </Card>
  );
}
