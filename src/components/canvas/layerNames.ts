import type { Logo } from '../../types/logo';
import type { Layer } from '../../types/sign';
import type { IconName } from '../common';

export const ROLE_NAMES = {
  name: 'Name',
  detail: 'Second line',
  logo1: 'Logo',
  logo2: 'Second logo',
};

export const SHAPE_NAMES = { rectangle: 'Rectangle', ellipse: 'Ellipse' };

export const KIND_ICONS: Record<Layer['kind'], IconName> = {
  text: 'text-outline',
  logo: 'image-outline',
  shape: 'shapes-outline',
};

export function nameOfLayer(layer: Layer, logos: Record<string, Logo>): string {
  if (layer.role) return ROLE_NAMES[layer.role];
  if (layer.kind === 'shape') return SHAPE_NAMES[layer.shape];
  if (layer.kind === 'logo') return logos[layer.logoId ?? '']?.name ?? 'Logo';
  return layer.text.trim() || 'Text';
}
