import { colord } from 'colord';

/** To a hundredth of a point: finer than any printer. */
export const round = (value: number) => Math.round(value * 100) / 100;

export const numbers = (...values: number[]) => values.map(round).join(' ');

export const hex = (value: number, digits: number) =>
  value.toString(16).padStart(digits, '0');

export const utf16 = (text: string) =>
  text.replace(/[^]/g, unit => hex(unit.charCodeAt(0), 4));

/** In hexadecimal, so that nothing in a name can be read as PDF syntax. */
export const textString = (text: string) => `<feff${utf16(text)}>`;

export function fillColour(colour: string): string {
  const { r, g, b } = colord(colour).rgba;
  return `${[r, g, b].map(part => +(part / 255).toFixed(3)).join(' ')} rg`;
}
