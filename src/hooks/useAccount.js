import { createContext, useContext } from "react";

export const SIGNED_OUT = {
  userId: null,
  email: null,
  isEmailVerified: false,
  displayName: null,
  isGuest: false,
  isEditor: false,
};

export const AccountContext = createContext({ ...SIGNED_OUT, clubIds: [] });

/**
 * Who is using the app. A guest has an anonymous account, and so a `userId` but no email. A
 * correspondent has some `clubIds`.
 */
export function useAccount() {
  return useContext(AccountContext);
}
