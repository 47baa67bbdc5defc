import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useIsAppInFront, useIsOffline } from "../../hooks/useConnection.js";
import { useServices } from "../../hooks/useServices.js";
import { UnsentContext } from "../../hooks/useUnsent.js";
import { callServer } from "../../lib/callServer.js";
import { userKeyOf } from "../../lib/queryKeys.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { refreshAfter } from "../../lib/serverActions.js";
import { createOutbox } from "./outbox.js";
import { storeMatchStates } from "./outboxStorage.js";
import { UnsentBanner } from "./UnsentBanner.js";
import { OutboxContext } from "./useOutbox.js";

function useOutboxOf(userId) {
  const { storage, logger, firebase } = useServices();
  const queryClient = useQueryClient();
  const toast = useToast();

  return useMemo(() => {
    // Screens read again when they next come to the front. A roster cannot wait for that, nor can
    // the agenda, to which the editor may have gone back while the entry was waiting.
    function onSent([{ newPlayer }]) {
      if (newPlayer) refreshAfter(queryClient, "newsroom.addPlayerAtPitch");
      else refreshAfter(queryClient, "matches.applyCommands", { refetchType: "none" });
      refreshQueries(queryClient, { queryKey: userKeyOf(userId, "editorMatches") });
    }

    // The phone had accepted the entry, so its copy of the match is out of date.
    function readAgain(matchId) {
      refreshQueries(queryClient, {
        queryKey: userKeyOf(userId, "matches.getRecord", { matchId }),
      });
    }

    function onProposed({ matchId, matchTitle, isPending }) {
      readAgain(matchId);
      refreshAfter(queryClient, "proposals.send");
      const fate = isPending ? "è ora una proposta" : "non serve più";
      toast(`${matchTitle} è cambiata: ciò che avevi da inviare ${fate}.`, "info");
    }

    function onRefused({ label, matchId, matchTitle }) {
      readAgain(matchId);
      toast(`${matchTitle}: il server ha rifiutato «${label}».`, "error");
    }

    const call = (name, input, options) => callServer(firebase, name, input, options);
    return createOutbox({ storage, logger, userId, call, onSent, onProposed, onRefused });
  }, [storage, logger, userId, firebase, queryClient, toast]);
}

// Line-ups are paid content, so they leave the phone with their editor. Unsent taps wait for them.
function useForgetMatchesOnLeaving(editorId) {
  const { storage } = useServices();
  const lastEditorId = useRef(null);

  useEffect(() => {
    const hasLeft = lastEditorId.current !== null && lastEditorId.current !== editorId;
    if (hasLeft) storeMatchStates(storage, lastEditorId.current, []);
    lastEditorId.current = editorId;
  }, [storage, editorId]);
}

/** Sends an editor's waiting taps, or a correspondent's results, from any screen. */
export function OutboxProvider({ children }) {
  const { userId, isEditor, clubIds } = useAccount();
  const editorId = isEditor ? userId : null;
  const senderId = isEditor || clubIds.length > 0 ? userId : null;
  const outbox = useOutboxOf(senderId);
  const isOffline = useIsOffline();
  const isAppInFront = useIsAppInFront();
  useForgetMatchesOnLeaving(editorId);

  useEffect(() => {
    if (senderId) outbox.start();
    return outbox.stop;
  }, [outbox, senderId]);

  useEffect(() => {
    if (!isOffline && isAppInFront) outbox.sendWaiting();
  }, [outbox, isOffline, isAppInFront]);

  const unsent = useMemo(
    () => ({ countUnsent: () => outbox.getSnapshot().entries.length, banner: <UnsentBanner /> }),
    [outbox],
  );

  return (
    <OutboxContext value={outbox}>
      <UnsentContext value={unsent}>{children}</UnsentContext>
    </OutboxContext>
  );
}
