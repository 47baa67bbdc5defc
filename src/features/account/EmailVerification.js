import { useMutation } from "@tanstack/react-query";
import { sendEmailVerification } from "firebase/auth";
import { notPossibleNow } from "../../../functions/domain/refusal.js";
import { Button } from "../../components/Button.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useServices } from "../../hooks/useServices.js";
import { colors } from "../../theme/tokens.js";
import { askAuth } from "./authErrors.js";

// The link opens in a browser, perhaps on another device, so the app has to ask what became of it.
async function reloadUser(auth) {
  await askAuth(auth.authStateReady());
  const user = auth.currentUser;
  await askAuth(user.reload());
  return user;
}

async function sendLink(auth) {
  const user = await reloadUser(auth);
  if (!user.emailVerified) await askAuth(sendEmailVerification(user));
}

async function checkLink(auth) {
  const user = await reloadUser(auth);
  if (!user.emailVerified) {
    throw notPossibleNow("Il link non risulta ancora aperto. Cercalo anche nello spam.");
  }
}

/** For an account whose address is not verified yet. */
export function EmailVerification() {
  const { auth } = useServices().firebase;
  const sending = useMutation({ mutationFn: () => sendLink(auth) });
  const checking = useMutation({ mutationFn: () => checkLink(auth) });

  function send() {
    checking.reset();
    sending.mutate();
  }

  if (!sending.isSuccess) {
    return (
      <>
        <ErrorNotice error={sending.error} />
        <Button
          compact
          variant="secondary"
          icon="mail-outline"
          label="Verifica l'indirizzo"
          busy={sending.isPending}
          onPress={send}
        />
      </>
    );
  }
  return (
    <>
      <Text color={colors.secondary}>Ti abbiamo scritto: apri il link e poi torna qui.</Text>
      <ErrorNotice error={checking.error} />
      <Button
        compact
        label="Ho aperto il link"
        busy={checking.isPending}
        onPress={() => checking.mutate()}
      />
      <Button compact variant="plain" label="Invia di nuovo" onPress={send} />
    </>
  );
}
