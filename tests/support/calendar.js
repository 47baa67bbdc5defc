import { seasonOf } from "../../functions/domain/time.js";
import { aUniqueWord } from "./backend.js";
import { aLeague } from "./league.js";
import { openTab, tap, type } from "./phone.js";

/** A league of the current season, with a name that a search finds alone. */
export async function aFindableLeague(editor, overrides) {
  const name = `Girone ${aUniqueWord()}`;
  return { name, ...(await aLeague(editor, { name, season: seasonOf(Date.now()), ...overrides })) };
}

/** In the list of competitions, or in the Calendar's filter. */
export async function pickCompetition(name) {
  await type("Cerca una competizione", name);
  await tap(name);
}

/** From the tabs. */
export async function openCalendarOf(competitionName) {
  await openTab("Calendario");
  await tap(/^Filtra per competizione/);
  await pickCompetition(competitionName);
}
