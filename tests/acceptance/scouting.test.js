import { screen, waitFor } from "@testing-library/react-native";
import { firstYearOf, seasonOf } from "../../functions/domain/time.js";
import { rankCompetition } from "../../functions/storage/leaderboards/refresh.js";
import { aUniqueWord, backend } from "../support/backend.js";
import { aLeague, aLineup, aPlayer, send } from "../support/league.js";
import { aPhone, tap } from "../support/phone.js";
import { aHomeWinBy } from "../support/playedMatches.js";

const season = seasonOf(Date.now());
const UNDER_15_YEAR = firstYearOf(season) - 14;
const [PROVINCE, BOMBER, PRODIGY, VETERAN] = Array.from({ length: 4 }, aUniqueWord);

const played = [];
let editor, scout, firstTeamId;

function aForward(teamId, lastName, birthYear) {
  return aPlayer(editor, teamId, { firstName: null, lastName, birthYear, position: "FW" });
}

async function play(league, playerIds, goalsOfFirst) {
  const matchId = await league.aMatch();
  await send(editor, matchId, aLineup("home", playerIds), aHomeWinBy(playerIds[0], goalsOfFirst));
  await rankCompetition(backend.db, league.id);
  played.push({ league, matchId });
}

beforeAll(async () => {
  editor = await backend.anEditor();
  scout = await backend.aSubscriber();
  const common = { season, province: PROVINCE, teamNames: ["Aurora", "Borgo"] };
  const under15 = await aLeague(editor, { ...common, name: "Girone C", category: "u15" });
  const adults = await aLeague(editor, { ...common, name: "Terza Categoria", category: "terza" });
  firstTeamId = adults.teams.Aurora;

  const prodigyId = await aForward(firstTeamId, PRODIGY, UNDER_15_YEAR - 2);
  await play(under15, [await aForward(under15.teams.Aurora, BOMBER, UNDER_15_YEAR)], 4);
  await play(adults, [prodigyId, await aForward(firstTeamId, VETERAN, 1995)], 2);
});

async function openProvince() {
  await aPhone({ user: scout });
  await tap("Classifiche dei giocatori");
  await tap("Provincia del campionato");
  await tap(PROVINCE, "radio");
}

async function expectRows(...names) {
  const namesShown = () =>
    screen
      .queryAllByLabelText(/^\d+\. /)
      .map(({ props }) => props.accessibilityLabel.match(/ (\w+),/)[1]);
  await waitFor(() => expect(namesShown()).toEqual(names));
}

describe("the region's lists", () => {
  // The lists are the whole project's, and under Jest only their first rows are drawn.
  afterAll(async () => {
    for (const { league, matchId } of played) {
      await send(editor, matchId, { type: "takeBack" });
      await rankCompetition(backend.db, league.id);
    }
  });

  test("from Home a scout sees the best of several categories, each with his league", async () => {
    await openProvince();

    await expectRows(BOMBER, PRODIGY);
    expect(await screen.findByText("Under 15 · Girone C")).toBeOnTheScreen();
  });

  test("a birth year keeps only those born in it", async () => {
    await openProvince();

    await tap("Anno di nascita");
    await tap(`Nati nel ${UNDER_15_YEAR}`, "radio");

    await expectRows(BOMBER);
  });

  test("«Sotto età» keeps the boy who plays with adults, with his minutes there", async () => {
    await openProvince();

    await tap("Sotto età", "checkbox");

    await expectRows(PRODIGY);
    expect(await screen.findByText("Sotto età · 90 min")).toBeOnTheScreen();
  });

  test("two ticked rows are compared", async () => {
    await openProvince();

    await tap(`Confronta ${BOMBER}`, "checkbox");
    await tap(`Confronta ${PRODIGY}`, "checkbox");
    await tap("Confronta");

    expect(await screen.findByLabelText(`Cambia ${BOMBER}`)).toBeOnTheScreen();
    expect(await screen.findByLabelText(`Cambia ${PRODIGY}`)).toBeOnTheScreen();
  });

  test("from Competizioni a free reader finds the leaderboards locked and the scorers open", async () => {
    await aPhone({ link: "tribunetta://competizioni" });
    await tap(/I migliori della regione/);
    await screen.findByText("«I migliori» è per gli abbonati");

    await tap(/Marcatori di categoria/);
    await tap("Under 15", "radio");

    expect(
      await screen.findByLabelText(new RegExp(`${BOMBER}, 4 gol, Aurora, Girone C`)),
    ).toBeOnTheScreen();
  });

  test("a squad sorts by goals", async () => {
    await aPhone({ user: scout, link: `tribunetta://squadra/${firstTeamId}` });
    await tap("Rosa", "tab");

    await tap("Gol", "tab");

    const [first, second] = screen.getAllByLabelText(/: Presenze/);
    expect(first).toHaveAccessibleName(
      `${PRODIGY}: Presenze 1, Minuti 90, Gol 2, Cartellini 0/0, Voto —`,
    );
    expect(second).toHaveAccessibleName(new RegExp(`^${VETERAN}`));
  });
});
