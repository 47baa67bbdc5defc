import { invalidInput } from "../refusal.js";
import { parseInput } from "../schema.js";
import { lineupSchema } from "./commandSchema.js";
import { mergedLineup } from "./mergeEdits.js";
import { appearancesOf } from "./pitch.js";
import { withRecord } from "./matchRecord.js";
import { otherSide } from "./sides.js";
import { withStartersSwapped } from "./starterSwaps.js";
import { requireStatus } from "./status.js";

export function setLineup(state, command) {
  const { side } = command;
  const { lineups, people } = state.record;
  const lineup = parseInput(lineupSchema, mergedLineup(lineups[side], command));
  const opponentIds = (lineups[otherSide(side)]?.players ?? []).map(({ playerId }) => playerId);
  const onBothSides = lineup.players.find(({ playerId }) => opponentIds.includes(playerId));
  if (onBothSides) {
    throw invalidInput(`${people[onBothSides.playerId].name} è già nella distinta avversaria.`);
  }
  const record = withStartersSwapped(state.record, side, lineup);
  return withRecord(state, { ...record, lineups: { ...lineups, [side]: lineup } });
}

export function setReferee(state, { referee }) {
  return withRecord(state, { referee });
}

/** Null minutes give the player back the minutes that the events work out to. */
export function overrideMinutes(state, { playerId, minutes }) {
  requireStatus(state.match, ["finished"], "correggere i minuti giocati");
  if (!appearancesOf(state).some((appearance) => appearance.playerId === playerId)) {
    throw invalidInput("Il giocatore non è sceso in campo in questa partita.", "playerId");
  }
  const minutesOverrides = { ...state.record.minutesOverrides, [playerId]: minutes };
  if (minutes === null) delete minutesOverrides[playerId];
  return withRecord(state, { minutesOverrides });
}
