import { isDeepStrictEqual } from "node:util";
import { withRecord } from "../../domain/match/matchRecord.js";
import { playerSummaryOf } from "../../domain/player.js";
import { readQuery } from "../../lib/documents.js";
import { entityRef } from "../../lib/entities.js";
import { changeMatch } from "./changeMatch.js";

/** Carries a player's current name, year and position into each of their matches that lacks them. */
export async function refreshPlayerInMatches(context, player) {
  const { db } = context;
  const records = db.collection("matchRecords").where("playerIds", "array-contains", player.id);
  const outdated = (await readQuery(records.select("people"))).filter(
    ({ people }) => !isDeepStrictEqual(people[player.id], playerSummaryOf(player)),
  );

  function change(state, { snapshots: [playerSnapshot] }) {
    const people = { ...state.record.people, [player.id]: playerSummaryOf(playerSnapshot.data()) };
    return withRecord(state, { people });
  }

  for (const { id } of outdated) {
    await changeMatch(context, id, change, [entityRef(db, "player", player.id)]);
  }
}
