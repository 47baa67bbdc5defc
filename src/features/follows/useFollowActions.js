import { onlineManager, useMutation, useQueryClient } from "@tanstack/react-query";
import { deleteDoc, doc, setDoc, updateDoc } from "firebase/firestore";
import { followIdOf, MAX_FOLLOWS, newFollow } from "../../../functions/domain/alerts/follow.js";
import { notPossibleNow } from "../../../functions/domain/refusal.js";
import { SECOND } from "../../../functions/domain/time.js";
import { useToast } from "../../components/Toast.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";
import { askAuth } from "../account/authErrors.js";
import { ensureUserId } from "../account/ensureUser.js";
import { useOfferAlerts } from "../alerts/useOfferAlerts.js";
import { followsSource } from "./queries.js";

const LATE_AFTER = 5 * SECOND;
const STILL_WAITING =
  "La modifica è ancora sul telefono. Parte appena il server risponde, con l'app aperta.";

// The follows' listener shows a write at once, and takes it back if the server refuses it.
function useFollowsWrite(write) {
  const { auth } = useServices().firebase;
  const toast = useToast();

  // A write that gets no answer has not failed: Firestore goes on sending it.
  async function untilStored(sending) {
    let isLate = false;
    const timer = setTimeout(() => {
      isLate = true;
      toast(STILL_WAITING, "warning");
    }, LATE_AFTER);
    await sending.finally(() => clearTimeout(timer));
    return { isLate };
  }

  async function writeIfOnline(input) {
    if (!onlineManager.isOnline()) {
      throw notPossibleNow("Sei offline: potrai cambiare chi segui quando torna il segnale.");
    }
    try {
      await write(input, untilStored);
    } catch (error) {
      // If the account was deleted on another phone, asking Auth says so and signs this one out.
      if (error.code === "permission-denied") await askAuth(auth.currentUser?.reload());
      throw error;
    }
  }

  return useMutation({
    mutationFn: writeIfOnline,
    onError: (error) => toast(messageOf(error), "error"),
  });
}

function followRef({ db }, follow) {
  return doc(db, "follows", followIdOf(follow));
}

/** A mutation that takes `{ targetType, target }`. */
export function useStartFollowing() {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const offerAlerts = useOfferAlerts();

  async function startFollowing({ targetType, target }, untilStored) {
    const userId = await ensureUserId(firebase);
    if (queryClient.getQueryData(followsSource(userId).key)?.length >= MAX_FOLLOWS) {
      throw notPossibleNow(
        `Puoi seguire al massimo ${MAX_FOLLOWS} tra competizioni, squadre e giocatori.`,
      );
    }
    const follow = newFollow({ userId, targetType, target, now: Date.now() });
    const { isLate } = await untilStored(setDoc(followRef(firebase, follow), follow));
    if (!isLate) await offerAlerts();
  }

  return useFollowsWrite(startFollowing);
}

/** A mutation that takes a follow. */
export function useStopFollowing() {
  const { firebase } = useServices();
  return useFollowsWrite((follow, untilStored) =>
    untilStored(deleteDoc(followRef(firebase, follow))),
  );
}

/** A mutation that takes `{ follow, kind, isOn }`. */
export function useSwitchAlert() {
  const { firebase } = useServices();
  return useFollowsWrite(({ follow, kind, isOn }, untilStored) =>
    untilStored(updateDoc(followRef(firebase, follow), { [`notify.${kind}`]: isOn })),
  );
}
