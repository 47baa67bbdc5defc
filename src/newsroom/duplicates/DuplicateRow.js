import { useAccount } from "../../hooks/useAccount.js";
import { subtitleOf } from "../desk/labels.js";
import { useStaffNames } from "../desk/useStaff.js";
import { MERGEABLE_KINDS } from "./mergeableKinds.js";

/** One of two entities that may be the same, as the server describes it. */
export function DuplicateRow({ kind, entity, ...row }) {
  const { EntityRow, factsOf } = MERGEABLE_KINDS[kind];
  const nameOf = useStaffNames();
  const owner = entity.ownerId !== useAccount().userId && `di ${nameOf(entity.ownerId)}`;
  const subtitle = subtitleOf(entity, ...factsOf(entity), owner);
  return <EntityRow entity={entity} subtitle={subtitle} {...row} />;
}
