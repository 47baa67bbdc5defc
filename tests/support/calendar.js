import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { seasonOf } from "../../functions/domain/time.js";
import { CompetitionList } from "../../src/football/competitions/CompetitionList.js";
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
  // The Calendar under the filter's sheet may have a card of the same name.
  const list = within(screen.UNSAFE_getByType(CompetitionList));
  const row = await list.findByRole("button", { name });
  await act(async () => fireEvent.press(row));
}

/** From the tabs. */
export async function openCalendarOf(competitionName) {
  await openTab("Calendario");
  await tap(/^Filtra per competizione/);
  await pickCompetition(competitionName);
}
