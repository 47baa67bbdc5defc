import { readerIdsOf } from "../domain/proposals/proposal.js";

export function proposalRef(db, id) {
  return db.collection("proposals").doc(id);
}

export function proposalsOf(db, matchId) {
  return db.collection("proposals").where("matchId", "==", matchId);
}

/** When a match changes hands, its proposals go to the new owners. */
export async function readdressProposals({ db, writer }, before, after) {
  const isSame = (field) => before[field] === after[field];
  if (isSame("ownerId") && isSame("competitionOwnerId")) return;

  const { docs } = await proposalsOf(db, after.id).select("senderId").get();
  for (const proposal of docs) {
    writer.update(proposal.ref, { readerIds: readerIdsOf(proposal.get("senderId"), after) });
  }
}
