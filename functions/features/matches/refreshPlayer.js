import { isDeepStrictEqual } from "node:util";
import { withSheet } from "../../domain/match/sheet.js";
import { playerSummaryOf } from "../../domain/player.js";
import { readQuery } from "../../lib/documents.js";
import { entityRef } from "../../lib/entities.js";
import { changeMatch } from "./changeMatch.js";

/** Carries a player's current name, year and position into each of their matches that lacks them. */
export async function refreshPlayerInMatches(context, player) {
  const { db } = context;
  const sheets = db.collection("matchSheets").where("playerIds", "array-contains", player.id);
  const outdated = (await readQuery(sheets.select("people"))).filter(
    ({ people }) => !isDeepStrictEqual(people[player.id], playerSummaryOf(player)),
  );

  function change(state, { snapshots: [playerSnapshot] }) {
    const people = { ...state.sheet.people, [player.id]: playerSummaryOf(playerSnapshot.data()) };
    return withSheet(state, { people });
  }

  for (const { id } of outdated) {
    await changeMatch(context, id, change, [entityRef(db, "player", player.id)]);
  }
}
