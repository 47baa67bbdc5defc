import { MINUTE } from "../../../functions/domain/time.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { TARGETS } from "./targets.js";

/** A query of the public document that a follow points to; its data is null if that is gone. */
export function useFollowTarget({ targetType, targetId }) {
  const { sourceOf, select, staleTime = 10 * MINUTE } = TARGETS[targetType];
  return useFirestoreQuery(sourceOf(targetId), { select, staleTime });
}
