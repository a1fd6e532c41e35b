import type { ReactNode } from 'react';
import { Card, ChipChoice, Section, SwitchRow } from '../common';
import type { Choices } from './useExportChoices';

const PAPERS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
  { value: 'wide', label: '16:9' },
] as const;

const LAYOUTS = [
  { value: 'full', label: 'Full page' },
  { value: 'tent', label: 'Tent card' },
] as const;

interface Props {
  choices: Choices;
  /** More rows, under Save ink. */
  children: ReactNode;
}

export function PageOptions({ choices, children }: Props) {
  const { setup, choose, chooseSaveInk } = choices;
  return (
    <>
      <Section title="Paper">
        <ChipChoice
          label="Paper"
          options={PAPERS}
          value={setup.paper}
          onChange={paper => choose({ paper })}
        />
      </Section>
      <Section title="Layout">
        <ChipChoice
          label="Layout"
          options={LAYOUTS}
          value={setup.layout}
          onChange={layout => choose({ layout })}
        />
      </Section>
      <Card>
        <SwitchRow
          label="Save ink"
          detail="Dark letters on white"
          icon="water-outline"
          value={setup.saveInk}
          onChange={chooseSaveInk}
        />
        {children}
      </Card>
    </>
  );
}
