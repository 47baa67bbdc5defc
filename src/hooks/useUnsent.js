import { createContext, useContext } from "react";

export const UnsentContext = createContext({ countUnsent: () => 0, banner: null });

/**
 * What the rest of the app knows of an editor's outbox: `countUnsent()`, and the `banner` with which
 * a match's page shows what is waiting for it.
 */
export function useUnsent() {
  return useContext(UnsentContext);
}
