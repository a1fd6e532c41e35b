import { DEFAULT_FONT, type Sign, type SignChanges } from '../types/sign';
import { startingTitle } from './titleChoice';

const UNTITLED = 'Untitled sign';

/** Applies an edit. The title follows the name until the user renames it. */
export function changedSign(sign: Sign, changes: SignChanges): Sign {
  const next = { ...sign, ...changes };
  if (next.renamed || next.nameText === sign.nameText) return next;
  return { ...next, title: next.nameText.trim() || UNTITLED };
}

export const newSign = (id: string, time: string, fields: SignChanges): Sign =>
  changedSign(
    {
      id,
      type: 'sign',
      title: UNTITLED,
      templateId: 'name',
      nameText: '',
      titleLang: 'none',
      titleText: '',
      logoIds: [],
      layers: [],
      background: '#000000',
      orientation: 'auto',
      effectId: null,
      tags: [],
      createdAt: time,
      updatedAt: time,
      detailText: '',
      fontFamily: DEFAULT_FONT,
      textColour: null,
      titlePosition: 'before',
      breakAtHyphen: false,
      logoPlate: false,
      renamed: false,
      shownAt: null,
      madeForDeckId: null,
    },
    fields,
  );

/** How a sign looks, with nothing about the guest on it. */
export const designOf = (sign: Sign) => ({
  templateId: sign.templateId,
  logoIds: sign.logoIds,
  layers: sign.layers,
  background: sign.background,
  orientation: sign.orientation,
  effectId: sign.effectId,
  fontFamily: sign.fontFamily,
  textColour: sign.textColour,
  logoPlate: sign.logoPlate,
});

export type Design = ReturnType<typeof designOf>;

/** Whether the sign is still exactly what the template picker made. */
export function isUntouched(sign: Sign): boolean {
  const fresh = newSign(sign.id, sign.createdAt, {
    templateId: sign.templateId,
    madeForDeckId: sign.madeForDeckId,
    shownAt: sign.shownAt,
    ...startingTitle(sign.titleLang),
  });
  const fields = Object.keys(fresh);
  return JSON.stringify(sign, fields) === JSON.stringify(fresh, fields);
}

/** Whether the sign's design has a place for the name. */
export const drawsName = (sign: Sign): boolean =>
  sign.templateId === 'custom'
    ? sign.layers.some(layer => layer.role === 'name')
    : sign.templateId === 'name' || sign.templateId === 'nameLogo';

export const logoIdsOf = (sign: Sign): string[] => [
  ...sign.logoIds,
  ...sign.layers.flatMap(layer => layer.logoId ?? []),
];
