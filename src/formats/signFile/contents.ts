import type { Deck } from '../../types/deck';
import type { Logo } from '../../types/logo';
import type { Sign } from '../../types/sign';

export interface SignFileItems {
  signs: Sign[];
  decks: Deck[];
  logos: Logo[];
  /** The names of logo folders, so that a back-up keeps the empty ones. */
  folders: string[];
}

export interface SignFileContents extends SignFileItems {
  /** Each logo's PNG, by the logo's id. */
  pictures: Map<string, Uint8Array>;
}
