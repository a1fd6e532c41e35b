import type {
  SignFileContents,
  SignFileItems,
} from '../formats/signFile/contents';
import { LOGO_FOLDER } from './files';
import { newId } from './ids';

/** Gives each old id one new id, however often it is asked. */
function renumbering() {
  const ids = new Map<string, string>();
  return (old: string) => {
    const id = ids.get(old) ?? newId();
    ids.set(old, id);
    return id;
  };
}

/** Names that repeat only within the file stay, so a back-up returns as it was. */
function renaming<Item>(
  present: Item[],
  arriving: Item[],
  nameOf: (item: Item) => string,
) {
  const taken = new Set([...present, ...arriving].map(nameOf));
  const lastNumbers = new Map(present.map(item => [nameOf(item), 1]));
  return (name: string) => {
    let number = lastNumbers.get(name);
    if (!number) return name;
    do number++;
    while (taken.has(`${name} (${number})`));
    lastNumbers.set(name, number);
    return `${name} (${number})`;
  };
}

const titleOf = (item: { title: string }) => item.title;

/** A file's items as they will join the library. No id or path of theirs is kept. */
export function asNewItems(
  { signs, decks, logos, folders }: SignFileContents,
  library: SignFileItems,
): SignFileContents {
  const signId = renumbering();
  const deckId = renumbering();
  const logoId = renumbering();
  const signTitle = renaming(library.signs, signs, titleOf);
  const deckTitle = renaming(library.decks, decks, titleOf);
  const logoName = renaming(library.logos, logos, logo => logo.name);
  const deckIds = new Set(decks.map(deck => deck.id));
  const knownFolders = new Set(library.folders);
  return {
    signs: signs.map(({ madeForDeckId: deck, ...sign }) => ({
      ...sign,
      id: signId(sign.id),
      title: signTitle(sign.title),
      logoIds: sign.logoIds.map(logoId),
      layers: sign.layers.map(layer => ({
        ...layer,
        id: newId(),
        logoId: layer.logoId && logoId(layer.logoId),
      })),
      madeForDeckId: deck && deckIds.has(deck) ? deckId(deck) : null,
    })),
    decks: decks.map(deck => ({
      ...deck,
      id: deckId(deck.id),
      title: deckTitle(deck.title),
      signIds: deck.signIds.map(signId),
    })),
    logos: logos.map(logo => ({
      ...logo,
      id: logoId(logo.id),
      name: logoName(logo.name),
      fileUri: `${LOGO_FOLDER}/${logoId(logo.id)}.png`,
    })),
    folders: [...new Set(folders)].filter(name => !knownFolders.has(name)),
  };
}
