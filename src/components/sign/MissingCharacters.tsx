import { useMemo } from 'react';
import { paragraphsOf } from '../../sign/content';
import { fontNeedsOf } from '../../sign/fonts/needs';
import type { Sign } from '../../types/sign';
import { Message, useServices } from '../common';

const MOST_NAMED = 12;

/** Names the characters on these signs that no font has, if there are any. */
export function MissingCharacters({ signs }: { signs: Sign[] }) {
  const { language } = useServices().locale;
  const missing = useMemo(() => {
    const texts = signs.flatMap(sign => paragraphsOf(sign));
    return fontNeedsOf(texts, language).missing;
  }, [signs, language]);
  if (missing.length === 0) return null;
  const named = missing.slice(0, MOST_NAMED).join(' ');
  const unnamed = missing.length - MOST_NAMED;
  const more = unnamed > 0 ? ` and ${unnamed} more` : '';
  const result =
    missing.length > 1 ? 'They show as boxes' : 'It shows as a box';
  return (
    <Message tone="warning" text={`No font has ${named}${more}. ${result}.`} />
  );
}
