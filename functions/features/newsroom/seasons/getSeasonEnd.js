import { listOrderOf } from "../../../domain/competitions/directory.js";
import { seasonAfter } from "../../../domain/competitions/season.js";
import { parseInput, seasonSchema, z } from "../../../domain/schema.js";
import { outcomeOf } from "../../../domain/seasons/fates.js";
import { readHoldingAny, readQuery } from "../../../lib/documents.js";
import { requireEditor } from "../../../lib/guards.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { readLedger } from "../../../storage/stagePlans.js";

export const seasonInputSchema = z.object({ season: seasonSchema });

/** A season's competitions, whoever owns them. */
export function competitionsOf(db, season) {
  return db.collection("competitions").where("season", "==", season);
}

/**
 * The editor's competitions of a season that are in use, in list order. Each has its `outcomeOf`,
 * less archived teams, and its `next` season as `{ id, teamIds }` or null.
 */
export async function getSeasonEnd(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { season } = parseInput(seasonInputSchema, request.data);

  const own = competitionsOf(db, season).where("ownerId", "==", editorId);
  const competitions = await readQuery(own.where("archived", "==", false));
  const following = await readQuery(
    competitionsOf(db, seasonAfter(season)).select("seriesId", "teamIds"),
  );
  const archivedTeams = await readHoldingAny(
    db.collection("teams").where("archived", "==", true).select(),
    "competitionIds",
    competitions.map(({ id }) => id),
  );

  async function describe(competition) {
    const { id, name, category, level, province, formula, seriesId, teams } = competition;
    const outcome = outcomeOf(competition, await readLedger(context, id));
    const entrants = outcome.entrants
      .filter(({ teamId }) => !archivedTeams.some((team) => team.id === teamId))
      .map((entrant) => ({ ...entrant, team: teams[entrant.teamId] }));
    const next = following.find((other) => other.seriesId === seriesId) ?? null;
    return { ...outcome, id, name, category, level, province, formula, entrants, next };
  }

  competitions.sort((first, second) => (listOrderOf(first) < listOrderOf(second) ? -1 : 1));
  return mapConcurrently(competitions, describe);
}
