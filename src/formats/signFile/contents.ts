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

export type PackedLogo = Logo & { png: Uint8Array };

export interface SignFileContents extends SignFileItems {
  logos: PackedLogo[];
}
