import { guestsOf } from '../../src/formats/guestList/guests';
import { readGuestList } from '../../src/formats/guestList/readGuestList';

/** Each guest as "title / name / second line", with any doubt in brackets. */
export function readList(text, separator?) {
  const list = readGuestList(text, separator);
  return guestsOf(list, list.guess).map(({ title, name, detail, doubt }) => {
    const parts = [title, name, detail].filter(Boolean).join(' / ');
    return doubt ? `${parts} [${doubt}]` : parts;
  });
}
