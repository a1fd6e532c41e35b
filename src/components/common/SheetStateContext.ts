import { createContext } from 'react';

/** The presentation state of the enclosing Sheet. Undefined outside a Sheet. */
export const SheetStateContext = createContext<'opening' | 'open' | undefined>(
  undefined,
);
