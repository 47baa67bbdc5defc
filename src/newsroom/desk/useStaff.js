import { useCallback } from "react";
import { useServerQuery } from "../../hooks/useServer.js";

/** Every editor, as `{ id, displayName, email }`. */
export function useStaff(options) {
  return useServerQuery("newsroom.listStaff", {}, options);
}

/** `nameOf(editorId)`, for the middle of a sentence. Offline, no name is known. */
export function useStaffNames() {
  const { data: staff } = useStaff();
  return useCallback(
    (editorId) => {
      if (!staff) return "un collega";
      return staff.find(({ id }) => id === editorId)?.displayName ?? "un ex redattore";
    },
    [staff],
  );
}
