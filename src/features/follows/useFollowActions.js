import { onlineManager, useMutation } from "@tanstack/react-query";
import { deleteDoc, doc, updateDoc } from "firebase/firestore";
import { followIdOf } from "../../../functions/domain/alerts/follow.js";
import { notPossibleNow } from "../../../functions/domain/refusal.js";
import { SECOND } from "../../../functions/domain/time.js";
import { useToast } from "../../components/Toast.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";
import { askAuth } from "../account/authErrors.js";
import { ensureUserId } from "../account/ensureUser.js";
import { useOfferAlerts } from "../alerts/useOfferAlerts.js";

const LATE_AFTER = 5 * SECOND;
const STILL_WAITING =
  "La modifica è ancora sul telefono. Parte appena il server risponde, con l'app aperta.";
const ACCESS_CODES = ["permission-denied", "unauthenticated"];

function useFollowsChange(change) {
  const { auth } = useServices().firebase;
  const toast = useToast();

  async function changeIfOnline(input) {
    if (!onlineManager.isOnline()) {
      throw notPossibleNow("Sei offline: potrai cambiare chi segui quando torna il segnale.");
    }
    try {
      await change(input);
    } catch (error) {
      // If the account was deleted on another phone, asking Auth says so and signs this one out.
      if (ACCESS_CODES.includes(error.code)) await askAuth(auth.currentUser?.reload());
      throw error;
    }
  }

  return useMutation({
    mutationFn: changeIfOnline,
    onError: (error) => toast(messageOf(error), "error"),
  });
}

// The follows' listener shows a write at once, and takes it back if the server refuses it. One that
// gets no answer has not failed: Firestore goes on sending it.
function useFollowsWrite(write) {
  const toast = useToast();
  return useFollowsChange((input) => {
    const timer = setTimeout(() => toast(STILL_WAITING, "warning"), LATE_AFTER);
    return write(input).finally(() => clearTimeout(timer));
  });
}

function followRef({ db }, follow) {
  return doc(db, "follows", followIdOf(follow));
}

function useNewFollows(action, inputOf) {
  const { firebase } = useServices();
  const call = useCall();
  const offerAlerts = useOfferAlerts();

  return useFollowsChange(async (wanted) => {
    await ensureUserId(firebase);
    await call(action, inputOf(wanted));
    await offerAlerts();
  });
}

/** A mutation that takes `{ targetType, target }`. */
export function useStartFollowing() {
  const inputOf = ({ targetType, target }) => ({ targetType, id: target.id });
  return useNewFollows("alerts.startFollowing", inputOf);
}

/** A mutation that takes a club, and follows all its teams. */
export function useFollowClub() {
  return useNewFollows("alerts.followClub", (club) => ({ clubId: club.id }));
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
