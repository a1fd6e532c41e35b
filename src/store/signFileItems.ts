import type { SignFileItems } from '../formats/signFile/contents';
import { toChange, toEntries } from '../services/library/entries';
import { withoutReferences } from '../services/library/references';
import { logoIdsOf } from '../sign/newSign';
import { selectDeck, selectDecks } from './slices/decksSlice';
import { selectLogoFolders } from './slices/logoFoldersSlice';
import { selectLogos } from './slices/logosSlice';
import { selectSign, selectSigns } from './slices/signsSlice';
import type { RootState } from './state';

export interface SharedRef {
  kind: 'sign' | 'deck' | 'logo';
  id: string;
}

/** A record may name one that couldn't be read, which a sign file must not. */
function selfContained({ folders, ...put }: SignFileItems): SignFileItems {
  const entries = toEntries({ put });
  const isGone = (key: string) => !entries.has(key);
  for (const [key, record] of entries) {
    entries.set(key, record && withoutReferences(record, isGone));
  }
  return { ...put, ...toChange(entries).put, folders };
}

/** One item and what it needs, with no trace of its use on this device. */
export function selectToShare(state: RootState, { kind, id }: SharedRef) {
  const deck = kind === 'deck' ? selectDeck(state, id) : undefined;
  const signs = [...new Set(kind === 'sign' ? [id] : deck?.signIds)]
    .flatMap(signId => selectSign(state, signId) ?? [])
    .map(sign => ({
      ...sign,
      shownAt: null,
      madeForDeckId: sign.madeForDeckId === deck?.id ? id : null,
    }));
  const logoIds = new Set(kind === 'logo' ? [id] : signs.flatMap(logoIdsOf));
  return selfContained({
    signs,
    decks: deck ? [deck] : [],
    logos: selectLogos(state).filter(logo => logoIds.has(logo.id)),
    folders: [],
  });
}

export const selectLibrary = (state: RootState): SignFileItems => ({
  signs: selectSigns(state),
  decks: selectDecks(state),
  logos: selectLogos(state),
  folders: selectLogoFolders(state).map(folder => folder.name),
});

export const selectBackUp = (state: RootState) =>
  selfContained(selectLibrary(state));
