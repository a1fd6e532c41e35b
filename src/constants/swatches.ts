/** The colours that are one tap away. Any other can be typed. */
export const SWATCHES = {
  White: '#ffffff',
  Black: '#000000',
  Grey: '#6b7280',
  Navy: '#0b1f4b',
  Blue: '#2563eb',
  Cyan: '#22d3ee',
  Green: '#10b981',
  Yellow: '#ffd60a',
  Orange: '#f97316',
  Red: '#dc2626',
  Pink: '#ec4899',
};
