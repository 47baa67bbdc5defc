import { useQueryClient } from "@tanstack/react-query";
import { onIdTokenChanged } from "firebase/auth";
import { useEffect, useMemo, useState } from "react";
import { AccountContext, SIGNED_OUT } from "../../hooks/useAccount.js";
import { useAppWideLiveQuery } from "../../hooks/useFirestore.js";
import { useServices } from "../../hooks/useServices.js";
import { isOfAnotherUser } from "../../lib/queryKeys.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";
import { useGuestAdoption } from "./guestPass.js";
import { roleSource } from "./queries.js";

const ACCOUNT_KEY = "account";

function accountOf(user, previous) {
  if (!user) return SIGNED_OUT;
  const { uid: userId, email, displayName, isAnonymous: isGuest } = user;
  return {
    userId,
    email,
    isEmailVerified: user.emailVerified,
    displayName,
    isGuest,
    isEditor: previous.userId === userId && previous.isEditor,
  };
}

// On a dead connection Auth takes up to a minute to say who is signed in, and offline it cannot
// read an expired token's role. So the phone remembers the account and starts from that.
function useRememberedAccount() {
  const { firebase, storage } = useServices();
  const [account, setAccount] = useState(null);
  const isRemembered = account !== null;

  useEffect(() => {
    readStoredJson(storage, ACCOUNT_KEY).then((stored) => setAccount({ ...SIGNED_OUT, ...stored }));
  }, [storage]);

  useEffect(() => {
    if (!isRemembered) return undefined;
    return onIdTokenChanged(firebase.auth, async (user) => {
      setAccount((previous) => accountOf(user, previous));
      const token = await user?.getIdTokenResult().catch(() => null);
      if (!token) return;
      const isEditor = token.claims.role === "editor";
      setAccount((current) => (current.userId === user.uid ? { ...current, isEditor } : current));
    });
  }, [firebase, isRemembered]);

  useEffect(() => {
    if (account) storeJson(storage, ACCOUNT_KEY, account);
  }, [account, storage]);

  return account;
}

// A token carries a new claim only once it is refreshed. The role record says when that is due.
function useRoleRefresh({ isEditor }, { data, dataUpdatedAt }) {
  const { auth } = useServices().firebase;
  const isTokenOutdated = Boolean(data) && (data.claimedRole === "editor") !== isEditor;

  useEffect(() => {
    // If this fails, the next snapshot of the record tries again.
    if (isTokenOutdated) auth.currentUser?.getIdToken(true).catch(() => {});
  }, [auth, isTokenOutdated, dataUpdatedAt]);
}

function useForgetOtherAccounts(account) {
  const queryClient = useQueryClient();
  const userId = account?.userId;

  useEffect(() => {
    if (userId === undefined) return;
    queryClient.removeQueries({
      predicate: ({ queryKey }) => isOfAnotherUser(queryKey, userId),
    });
    queryClient.getMutationCache().clear();
  }, [queryClient, userId]);
}

export function AccountProvider({ children }) {
  const account = useRememberedAccount();
  const { userId, email } = account ?? SIGNED_OUT;
  const role = useAppWideLiveQuery(roleSource(userId), { enabled: email !== null });
  const clubIds = role.data?.clubIds;
  const value = useMemo(() => ({ ...account, clubIds: clubIds ?? [] }), [account, clubIds]);
  useRoleRefresh(account ?? SIGNED_OUT, role);
  useGuestAdoption(account ?? SIGNED_OUT);
  useForgetOtherAccounts(account);

  return account && <AccountContext value={value}>{children}</AccountContext>;
}
