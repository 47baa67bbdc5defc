import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { validatePassword } from "firebase/auth";
import { useServices } from "../../hooks/useServices.js";
import { Unreachable } from "../../lib/errors.js";
import { keyOf } from "../../lib/queryKeys.js";
import { askAuth } from "./authErrors.js";

// Asking for the password rules is the one call to Auth that needs no user and changes nothing.
async function contactAuth(auth) {
  try {
    await askAuth(auth.currentUser ? auth.currentUser.reload() : validatePassword(auth, ""));
  } catch (error) {
    // Any answer of Auth's, even an error, shows that it can be reached.
    if (!error.code?.startsWith("auth/")) throw error;
  }
  return true;
}

export function useIsAuthUnreachable() {
  const { auth } = useServices().firebase;
  const { error } = useQuery({
    queryKey: keyOf("authContact"),
    queryFn: () => contactAuth(auth),
    enabled: useIsFocused(),
  });
  return error instanceof Unreachable;
}
