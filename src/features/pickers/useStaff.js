import { useServerQuery } from "../../hooks/useServer.js";

/** Every editor, as `{ id, displayName, email }`. */
export function useStaff(options) {
  return useServerQuery("newsroom.listStaff", {}, options);
}

/** `nameOf(editorId)`, which is a placeholder until the staff has been read. */
export function useStaffNames() {
  const { data: staff } = useStaff();
  return function nameOf(editorId) {
    if (!staff) return "…";
    return staff.find(({ id }) => id === editorId)?.displayName ?? "Ex redattore";
  };
}
