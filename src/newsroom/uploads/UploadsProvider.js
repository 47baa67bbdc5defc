import { useQueryClient } from "@tanstack/react-query";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useMemo, useRef } from "react";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useIsAppInFront, useIsOffline } from "../../hooks/useConnection.js";
import { useServices } from "../../hooks/useServices.js";
import { callServer } from "../../lib/callServer.js";
import { keyOf } from "../../lib/queryKeys.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { sendFile } from "./sendFile.js";
import { createUploadQueue } from "./uploadQueue.js";
import { failuresLabelOf, hasFailed, isUnderWay } from "./uploadStatus.js";
import { UploadsContext, useUploads } from "./useUploads.js";

function useQueueOf(userId) {
  const services = useServices();
  const queryClient = useQueryClient();
  const toast = useToast();

  return useMemo(() => {
    const { firebase, files } = services;
    // Not `useCall`: a gallery is read again once, after its last upload.
    const call = (name, input, options) => callServer(firebase, name, input, options);

    return createUploadQueue(services, {
      userId,
      send: (upload, options) => sendFile({ call, files }, upload, upload.file, options),
      // If this is lost, the server's nightly sweep does the same.
      abandon: ({ id }) => call("media.cancelUpload", { id }).catch(() => {}),
      onIdle(uploads) {
        refreshQueries(queryClient, { queryKey: keyOf("media") });
        const failure = uploads.find(hasFailed);
        if (failure) toast(`${failure.matchTitle}: ${failuresLabelOf(uploads)}.`, "error");
      },
    });
  }, [services, userId, queryClient, toast]);
}

// The files show minors and can come to gigabytes, so they leave the phone with their editor.
function useCancelOnLeaving(queue) {
  const toast = useToast();
  const lastQueue = useRef(queue);

  useEffect(() => {
    if (lastQueue.current === queue) return;
    const uploads = lastQueue.current.getUploads();
    if (uploads.length > 0) lastQueue.current.remove(uploads.map(({ id }) => id));
    if (uploads.some(isUnderWay)) toast("I caricamenti in corso sono stati annullati.", "warning");
    lastQueue.current = queue;
  }, [queue, toast]);
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

// A phone that locks suspends the app, and with it the queue.
function AwakeWhileSending() {
  const { uploads } = useUploads();
  const isOffline = useIsOffline();
  return !isOffline && uploads.some(isUnderWay) && <KeepAwake />;
}

/** Sends the editor's photos and videos from any screen. */
export function UploadsProvider({ children }) {
  const { userId, isEditor } = useAccount();
  const queue = useQueueOf(isEditor ? userId : null);
  const isOffline = useIsOffline();
  const isAppInFront = useIsAppInFront();
  useCancelOnLeaving(queue);

  useEffect(() => {
    if (isEditor) queue.start();
    return queue.stop;
  }, [queue, isEditor]);

  useEffect(() => {
    if (!isOffline && isAppInFront) queue.resume();
  }, [queue, isOffline, isAppInFront]);

  return (
    <UploadsContext value={queue}>
      {children}
      <AwakeWhileSending />
    </UploadsContext>
  );
}
