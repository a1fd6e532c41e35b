import { faceOf, type Face } from '../families';
import { chooseFonts } from './chooseFonts';

export interface StyledText {
  text: string;
  fontFamily: string;
  bold: boolean;
}

interface FontNeeds {
  /** The fonts to load before the texts can be laid out. */
  faces: Face[];
  /** The characters that no font has. */
  missing: string[];
}

export function fontNeedsOf(
  texts: StyledText[],
  language: string | null,
): FontNeeds {
  const faces = new Set<Face>();
  const missing = new Set<string>();
  for (const { text, fontFamily, bold } of texts) {
    let last;
    for (const cluster of chooseFonts(text, fontFamily, language)) {
      if (cluster.family !== last) faces.add(faceOf(cluster.family, bold));
      if (cluster.isMissing) missing.add(cluster.text);
      last = cluster.family;
    }
  }
  return { faces: [...faces], missing: [...missing] };
}
