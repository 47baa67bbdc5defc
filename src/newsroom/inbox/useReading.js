import { useMutation } from "@tanstack/react-query";
import { requireFileSize, requireTextSize } from "../../../functions/domain/notices/limits.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";

/** Has the server read a text or a file. The `reading` is its reply, with the `source` that it read. */
export function useReading() {
  const { spreadsheetPicker } = useServices();
  const call = useCall();

  async function pickFile() {
    const file = await spreadsheetPicker.pick();
    if (!file) return null;
    requireFileSize(file.size);
    return { name: file.name, base64: await file.readBase64() };
  }

  const { data, error, isPending, mutate, reset } = useMutation({
    // A file of 20 MB leaves the phone's memory with the screen.
    gcTime: 0,
    async mutationFn(text) {
      requireTextSize(text?.length);
      const source = text ? { text } : await pickFile();
      return (
        source && { ...(await call("inbox.read", { source }, { timeout: 3 * MINUTE })), source }
      );
    },
  });

  return {
    reading: data,
    error,
    isPending,
    readText: (text) => mutate(text),
    readFile: () => mutate(null),
    startOver: reset,
  };
}
