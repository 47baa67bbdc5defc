import { SECOND } from "../../../functions/domain/time.js";
import { Notice } from "../../components/Notice.js";
import { useNow } from "../../hooks/useNow.js";
import { hasLateTap } from "./entries.js";
import { useSendingStatus, useUnsentEntries } from "./useOutbox.js";

/** For when the phone is about to go into a pocket, from where nothing is sent. */
export function KeepOpenNotice({ matchId }) {
  const now = useNow(SECOND);
  const entries = useUnsentEntries(matchId);
  const { state } = useSendingStatus(matchId);
  if (state !== "waiting" || !hasLateTap(entries, now)) return null;
  return (
    <Notice tone="warning" icon="cloud-upload-outline">
      {"Non è ancora tutto inviato. Parte solo con l'app aperta: riaprila dove c'è segnale."}
    </Notice>
  );
}
