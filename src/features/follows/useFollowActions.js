import { onlineManager, useMutation, useQueryClient } from "@tanstack/react-query";
import { deleteDoc, doc, setDoc, updateDoc } from "firebase/firestore";
import { followIdOf, MAX_FOLLOWS, newFollow } from "../../../functions/domain/alerts/follow.js";
import { notPossibleNow } from "../../../functions/domain/refusal.js";
import { SECOND } from "../../../functions/domain/time.js";
import { useToast } from "../../components/Toast.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf, withDeadline } from "../../lib/errors.js";
import { askAuth } from "../account/authErrors.js";
import { ensureUserId } from "../account/ensureUser.js";
import { useOfferAlerts } from "../alerts/useOfferAlerts.js";
import { followsSource } from "./queries.js";

const WRITE_DEADLINE = 15 * SECOND;

// The follows' listener shows a write at once, and takes it back if the server refuses it.
function useFollowsWrite(write, onSuccess) {
  const { auth } = useServices().firebase;
  const toast = useToast();

  async function writeIfOnline(input) {
    if (!onlineManager.isOnline()) {
      throw notPossibleNow("Sei offline: potrai cambiare chi segui quando torna il segnale.");
    }
    try {
      await withDeadline(write(input), WRITE_DEADLINE);
    } catch (error) {
      // If the account was deleted on another phone, asking Auth says so and signs this one out.
      if (error.code === "permission-denied") await askAuth(auth.currentUser?.reload());
      throw error;
    }
  }

  return useMutation({
    mutationFn: writeIfOnline,
    onSuccess,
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

  async function startFollowing({ targetType, target }) {
    const userId = await ensureUserId(firebase);
    if (queryClient.getQueryData(followsSource(userId).key)?.length >= MAX_FOLLOWS) {
      throw notPossibleNow(
        `Puoi seguire al massimo ${MAX_FOLLOWS} tra competizioni, squadre e giocatori.`,
      );
    }
    const follow = newFollow({ userId, targetType, target, now: Date.now() });
    await setDoc(followRef(firebase, follow), follow);
  }

  return useFollowsWrite(startFollowing, useOfferAlerts());
}

/** A mutation that takes a follow. */
export function useStopFollowing() {
  const { firebase } = useServices();
  return useFollowsWrite((follow) => deleteDoc(followRef(firebase, follow)));
}

/** A mutation that takes `{ follow, kind, isOn }`. */
export function useSwitchAlert() {
  const { firebase } = useServices();
  return useFollowsWrite(({ follow, kind, isOn }) =>
    updateDoc(followRef(firebase, follow), { [`notify.${kind}`]: isOn }),
  );
}
