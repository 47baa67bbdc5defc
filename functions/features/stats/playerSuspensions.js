import { disciplinePath } from "../../domain/discipline/entries.js";
import { suspensionsOf } from "../../domain/discipline/suspensions.js";
import { DAY, dayOf, firstYearOf, seasonOf } from "../../domain/time.js";
import { readAll } from "../../lib/documents.js";

// A card of late June still matters in the first days of July.
const SEASON_OVERLAP = 14 * DAY;

/** The competitions in which a player has had a card or a sanction since `firstDay`. */
function competitionIdsOf({ matches = {}, sanctions = {} }, firstDay) {
  const withCards = Object.values(matches)
    .filter(({ tally }) => tally.yellows || tally.reds)
    .map(({ competition, day }) => ({ competitionId: competition.id, day }));
  const recent = [...withCards, ...Object.values(sanctions)].filter(({ day }) => day >= firstDay);
  return [...new Set(recent.map(({ competitionId }) => competitionId))];
}

/** A player's bans and warnings of this season, each with its `competition`. */
export async function readSuspensionsOfPlayer({ db, now }, playerId, playerStats = {}) {
  const season = seasonOf(now() - SEASON_OVERLAP);
  const ids = competitionIdsOf(playerStats, `${firstYearOf(season)}-07-01`);
  const documents = await readAll(
    db,
    ids.map((id) => db.doc(disciplinePath(id))),
  );

  return documents.flatMap((discipline) =>
    Object.values(suspensionsOf(discipline, { today: dayOf(now()) }))
      .flatMap(({ bans, warnings }) => [...bans, ...warnings])
      .filter((suspension) => suspension.playerId === playerId)
      .map((own) => ({ ...own, competition: { id: discipline.id, name: discipline.rules.name } })),
  );
}
