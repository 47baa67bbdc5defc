import { invalidInput } from "../../domain/refusal.js";
import { entriesIn } from "../../domain/schedule.js";

export function coverageRef(db, matchId) {
  return db.collection("coverages").doc(matchId);
}

/** The teams that have a match in a competition. A transaction can read this, unlike a query. */
export async function readPlayingTeamIds({ db, reader = db }, competitionId) {
  const [schedule] = await reader.getAll(db.collection("schedules").doc(competitionId));
  const entries = entriesIn(schedule.data());
  return new Set(entries.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
}

/** For a team or competition that a form's `field` picks anew. */
export function requirePickable(entity, field) {
  if (entity.archived) {
    throw invalidInput(`«${entity.name}» è in archivio: ripristinala per usarla.`, field);
  }
}
