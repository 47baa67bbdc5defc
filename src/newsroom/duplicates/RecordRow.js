import { useAccount } from "../../hooks/useAccount.js";
import { subtitleOf } from "../desk/labels.js";
import { useStaffNames } from "../desk/useStaff.js";
import { RECORD_KINDS } from "./recordKinds.js";

/** One of two records that may be the same, as the server describes it. */
export function RecordRow({ kind, record, ...row }) {
  const { EntityRow, factsOf } = RECORD_KINDS[kind];
  const nameOf = useStaffNames();
  const owner = record.ownerId !== useAccount().userId && `di ${nameOf(record.ownerId)}`;
  const subtitle = subtitleOf(record, ...factsOf(record), owner);
  return <EntityRow entity={record} subtitle={subtitle} {...row} />;
}
