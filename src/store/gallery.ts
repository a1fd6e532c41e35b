import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { drawsName } from '../sign/newSign';
import { fold, matcherFor } from '../sign/search';
import { fullName } from '../sign/titles';
import type { Deck } from '../types/deck';
import type { Sign } from '../types/sign';
import { selectDecks, selectFoldedSignIds } from './slices/decksSlice';
import { selectSigns, selectSignsById } from './slices/signsSlice';
import type { RootState } from './state';

export type GalleryItem = Sign | Deck;
export type GalleryFilter = 'all' | 'signs' | 'decks';

export const isDeck = (item: GalleryItem): item is Deck => 'signIds' in item;

const wordsOf = (sign: Sign) => [
  fullName(sign),
  sign.detailText,
  ...sign.tags,
  ...sign.layers.map(layer => layer.text),
];

const searchTexts = new WeakMap<GalleryItem, string>();

export function searchTextOf(item: GalleryItem): string {
  const text =
    searchTexts.get(item) ??
    fold([item.title, ...(isDeck(item) ? [] : wordsOf(item))].join('\n'));
  searchTexts.set(item, text);
  return text;
}

const selectNewestFirst = createSelector(
  [selectDecks, selectSigns],
  (decks, signs): GalleryItem[] =>
    [...decks, ...signs]
      .map(item => ({ item, time: Date.parse(item.updatedAt) }))
      .sort((a, b) => b.time - a.time)
      .map(({ item }) => item),
);

export const selectIsGalleryEmpty = ({ signs, decks }: RootState) =>
  signs.ids.length + decks.ids.length === 0;

export const selectGalleryItems = createSelector(
  [
    selectNewestFirst,
    selectSignsById,
    selectFoldedSignIds,
    (_: RootState, query: string) => query,
    (_: RootState, __: string, filter: GalleryFilter) => filter,
  ],
  (items, signsById, folded, query, filter) => {
    const ofKind =
      filter === 'all'
        ? items
        : items.filter(item => isDeck(item) === (filter === 'decks'));
    if (query.trim() === '') {
      return ofKind.filter(item => filter !== 'all' || !folded.has(item.id));
    }
    const matches = matcherFor(query);
    const isFound = (item: GalleryItem | undefined): boolean =>
      item !== undefined &&
      (matches(searchTextOf(item)) ||
        (isDeck(item) && item.signIds.some(id => isFound(signsById[id]))));
    return ofKind.filter(isFound);
  },
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** The last-shown sign with a name, or the last-edited while none was shown. */
export const selectLastNameSign = createSelector([selectNewestFirst], items => {
  const shownAt = (sign: Sign) => (sign.shownAt ? Date.parse(sign.shownAt) : 0);
  let last: Sign | undefined;
  for (const item of items) {
    if (isDeck(item) || !drawsName(item) || !item.nameText.trim()) continue;
    if (!last || shownAt(item) > shownAt(last)) last = item;
  }
  return last;
});
