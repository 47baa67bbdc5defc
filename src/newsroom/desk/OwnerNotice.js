import { Notice } from "../../components/Notice.js";
import { useStaffNames } from "./useStaff.js";

/** Tells an editor whom to ask about a document that is not theirs. */
export function OwnerNotice({ ownerId }) {
  const nameOf = useStaffNames();
  return (
    <Notice icon="lock-closed-outline">Solo {nameOf(ownerId)} può modificare questa scheda.</Notice>
  );
}
