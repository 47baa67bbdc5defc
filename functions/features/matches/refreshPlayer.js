import { withSheet } from "../../domain/match/sheet.js";
import { playerSummaryOf } from "../../domain/player.js";
import { changeMatch } from "./changeMatch.js";

/** Carries a player's current name, year and position into each of their matches. */
export async function refreshPlayerInMatches(context, playerId) {
  const { db } = context;
  const playerRef = db.collection("playerDetails").doc(playerId);
  const sheets = db.collection("matchSheets").where("playerIds", "array-contains", playerId);

  function change(state, { snapshots: [playerSnapshot] }) {
    const people = { ...state.sheet.people, [playerId]: playerSummaryOf(playerSnapshot.data()) };
    return withSheet(state, { people });
  }

  for (const sheet of (await sheets.select().get()).docs) {
    await changeMatch(context, sheet.id, change, [playerRef]);
  }
}
