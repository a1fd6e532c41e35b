import { useMemo, useState } from 'react';
import type { ExportItem } from '../../store/exportItems';
import type { Sign } from '../../types/sign';
import { ChipChoice, Form, PreviewLayout, Section } from '../common';
import { MissingCharacters } from '../sign';
import { ExportAction } from './ExportAction';
import { ExportPreview } from './ExportPreview';
import { OtherWays } from './OtherWays';
import { PageOptions } from './PageOptions';
import { SignsRow } from './SignsRow';
import { useExportChoices } from './useExportChoices';

const PAGE_FORMATS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'print', label: 'Print' },
] as const;

const FORMATS = {
  deck: PAGE_FORMATS,
  sign: [...PAGE_FORMATS, { value: 'png', label: 'PNG picture' }],
} as const;

function usePickedSigns(all: Sign[]) {
  const [picked, setPicked] = useState<string[]>([]);
  const signs = useMemo(() => {
    const some = all.filter(sign => picked.includes(sign.id));
    return some.length > 0 ? some : all;
  }, [all, picked]);
  return { signs, picked, setPicked };
}

export function ExportForm({ item }: { item: ExportItem }) {
  const { kind, id } = item;
  const choices = useExportChoices(kind);
  const { signs, picked, setPicked } = usePickedSigns(item.signs);
  const { format, setup } = choices;
  const hasPages = format !== 'png';
  return (
    <PreviewLayout
      share={0.3}
      preview={
        <ExportPreview signs={signs} setup={hasPages ? setup : undefined} />
      }
    >
      <Form>
        <MissingCharacters signs={signs} />
        <Section title="Format">
          <ChipChoice
            label="Format"
            options={FORMATS[kind]}
            value={format}
            onChange={format => choices.choose({ format })}
          />
        </Section>
        {hasPages && (
          <PageOptions choices={choices}>
            {item.signs.length > 1 && (
              <SignsRow
                signs={item.signs}
                picked={picked}
                onChange={setPicked}
              />
            )}
          </PageOptions>
        )}
        <OtherWays item={{ kind, id }} />
      </Form>
      <ExportAction item={{ ...item, signs }} format={format} setup={setup} />
    </PreviewLayout>
  );
}
