import type { Sign, TemplateId } from '../types/sign';

interface Template {
  id: Exclude<TemplateId, 'custom'>;
  label: string;
  logoSlots: number;
}

export const TEMPLATES: Template[] = [
  { id: 'name', label: 'Name only', logoSlots: 0 },
  { id: 'logo', label: 'Logo only', logoSlots: 1 },
  { id: 'nameLogo', label: 'Name with logo', logoSlots: 1 },
  { id: 'twoLogos', label: 'Two logos', logoSlots: 2 },
];

/** How many of `logoIds` the sign's design has a place for. */
export function logoSlotCount(sign: Sign): number {
  const template = TEMPLATES.find(({ id }) => id === sign.templateId);
  if (template) return template.logoSlots;
  const roles = sign.layers.map(layer => layer.role);
  return roles.includes('logo2') ? 2 : Number(roles.includes('logo1'));
}
