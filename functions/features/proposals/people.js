import { playerIdsNamedBy } from "../../domain/match/commandSchema.js";
import { playerSummaryOf } from "../../domain/players/player.js";
import { readPeople } from "../../storage/readMatches.js";

/** A summary of each player whom a proposal names, including those who exist only in it. */
export async function readProposedPeople(source, { commands, newPlayers }) {
  const stored = await readPeople(source, commands.flatMap(playerIdsNamedBy));
  const proposed = newPlayers
    .filter(({ fields }) => fields)
    .map(({ id, fields }) => [id, playerSummaryOf(fields)]);
  return { ...Object.fromEntries(proposed), ...stored };
}
