import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { changeSettings } from '../../store/thunks/settings';
import type { ExportChoices, PageSetup } from '../../types/export';
import type { ItemRef } from '../../types/routes';
import { useServices } from '../common';

const LETTER_REGIONS = /^(US|CA|MX|BZ|CL|CO|CR|GT|NI|PA|PH|PR|SV|VE)$/;

/** The remembered choices, as they apply to a sign or to a deck. */
export function useExportChoices(kind: ItemRef['kind']) {
  const dispatch = useAppDispatch();
  const region = useServices().locale.region ?? '';
  const choices = useAppSelector(selectSettings).exportChoices;

  const { layout } = choices;
  const format =
    kind === 'deck' && choices.format === 'png' ? 'pdf' : choices.format;
  const paper =
    choices.paper ?? (LETTER_REGIONS.test(region) ? 'letter' : 'a4');
  const inkChoice =
    format === 'print' || layout === 'tent' ? 'saveInkOnPaper' : 'saveInkInPdf';
  const saveInk = choices[inkChoice];
  const setup = useMemo<PageSetup>(
    () => ({ paper, layout, saveInk }),
    [paper, layout, saveInk],
  );

  const choose = (changes: Partial<ExportChoices>) =>
    dispatch(changeSettings({ exportChoices: { ...choices, ...changes } }));
  const chooseSaveInk = (isOn: boolean) => choose({ [inkChoice]: isOn });
  return { format, setup, choose, chooseSaveInk };
}

export type Choices = ReturnType<typeof useExportChoices>;
