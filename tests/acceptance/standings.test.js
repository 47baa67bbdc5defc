import { screen, waitFor } from "@testing-library/react-native";
import { backend } from "../support/backend.js";
import { aFindableLeague, pickCompetition } from "../support/calendar.js";
import { anEvent, aPlayer, aResult, randomId, send } from "../support/league.js";
import { openResultsGrid, typeResult } from "../support/newsroom.js";
import { aPhone, openTab, tap, untilGone } from "../support/phone.js";

const FIRST_MATCHDAY = { matchday: 1, time: "10:30" };
const SECOND_MATCHDAY = { matchday: 2, time: "15:30" };

/** Waits for the ranked rows to be, in order, these: "1° Aurora, 3 punti". */
async function expectRanking(...expected) {
  await waitFor(() => {
    const labels = screen.getAllByLabelText(/^\d+° /).map((row) => row.props.accessibilityLabel);
    expect(labels.map((label) => label.split(", ", 2).join(", "))).toEqual(expected);
  });
}

test("A 2–1 B and B 0–0 C give A 3 points, then C above B on goal difference", async () => {
  const editor = await backend.anEditor();
  const league = await aFindableLeague(editor, { liveCovered: false });
  await league.aMatch("Aurora", "Borgo", FIRST_MATCHDAY);
  await league.aMatch("Borgo", "Colle", SECOND_MATCHDAY);
  await aPhone({ user: editor });

  await openResultsGrid(league.name);
  await typeResult("Borgo", 0, "Colle", 0);
  await tap("Salva");
  await untilGone("Salva");
  await tap("Giornata precedente");
  await tap("Risultati");
  await typeResult("Aurora", 2, "Borgo", 1);
  await tap("Salva");
  await untilGone("Salva");

  await tap("Indietro");
  await openTab("Calendario");
  await tap("Classifiche");
  await pickCompetition(league.name);

  await expectRanking("1° Aurora, 3 punti", "2° Colle, 1 punto", "3° Borgo, 1 punto");
});

describe("a competition opened by its link, after Aurora 2–1 Borgo and Borgo 0–3 Colle", () => {
  let league;

  beforeAll(async () => {
    const editor = await backend.anEditor();
    league = await aFindableLeague(editor);
    const playerId = await aPlayer(editor, league.teams.Aurora);
    const scorers = { home: [{ playerId }, { playerId, type: "penaltyGoal" }], away: [] };
    await send(editor, await league.aMatch("Aurora", "Borgo", FIRST_MATCHDAY), {
      ...aResult(2, 1),
      scorers,
    });
    await send(editor, await league.aMatch("Borgo", "Colle", SECOND_MATCHDAY), aResult(0, 3));
  });

  beforeEach(() => aPhone({ link: `tribunetta://competizione/${league.id}` }));

  test("shows its name and its latest table", async () => {
    expect(await screen.findByRole("heading", { name: league.name })).toBeOnTheScreen();
    await expectRanking("1° Colle, 3 punti", "2° Aurora, 3 punti", "3° Borgo, 0 punti");
  });

  test("shows the table as it stood at an earlier matchday", async () => {
    await tap("Giornata precedente");

    await expectRanking("1° Aurora, 3 punti", "2° Colle, 0 punti", "3° Borgo, 0 punti");
  });

  test("counts only away matches in the away view", async () => {
    await tap("Trasferta", "radio");

    await expectRanking("1° Colle, 3 punti", "2° Aurora, 0 punti", "3° Borgo, 0 punti");
  });

  test("shows each team's form", async () => {
    await tap("Forma", "radio");

    expect(screen.getByLabelText("Ultime partite: persa, persa")).toHaveTextContent("PP");
  });

  test("lists the scorers with their penalties", async () => {
    await tap("Marcatori", "tab");

    expect(
      await screen.findByLabelText("1° Mario Rossi, 2 gol, Aurora, 1 rigore"),
    ).toBeOnTheScreen();
  });

  test("shows the results of any matchday", async () => {
    await tap("Giornate", "tab");
    await tap("2ª giornata");
    await tap("1ª", "radio");

    expect(await screen.findByLabelText("Aurora 2–1 Borgo, Finale")).toBeOnTheScreen();
  });
});

test("a goal moves its team up the live table", async () => {
  const editor = await backend.anEditor();
  const league = await aFindableLeague(editor);
  await send(editor, await league.aMatch("Aurora", "Borgo", FIRST_MATCHDAY), aResult(0, 0));
  const matchId = await league.aMatch("Borgo", "Colle", SECOND_MATCHDAY);
  await send(editor, matchId, { type: "start" });
  await aPhone({ link: `tribunetta://competizione/${league.id}` });
  await tap("In diretta", "radio");

  await send(editor, matchId, anEvent("goal", league.teams.Colle));

  expect(
    await screen.findByLabelText(/^1° Colle, 3 punti, in campo, 1 a 0, guadagna 2 posizioni/),
  ).toBeOnTheScreen();
});

describe("after Aurora 4–0 Borgo, a decision of the sporting judge", () => {
  async function openTableWith(rulesFor) {
    const editor = await backend.anEditor();
    const { id, fields, teams, aMatch } = await aFindableLeague(editor);
    await send(editor, await aMatch(), aResult(4, 0));
    const { version } = await backend.read(`competitions/${id}`);
    const change = { id, version, formId: randomId(), fields: { ...fields, ...rulesFor(teams) } };
    await editor.call("newsroom.saveCompetition", change);
    await aPhone({ link: `tribunetta://competizione/${id}` });
  }

  test("to take a point is counted, and noted under the table", async () => {
    await openTableWith(({ Aurora }) => ({
      penalties: [{ teamId: Aurora, points: 1, reason: "Ritardo" }],
    }));

    await expectRanking("1° Aurora, 2 punti", "2° Colle, 0 punti", "3° Borgo, 0 punti");
    expect(
      await screen.findByText("* Aurora: 1 punto di penalizzazione (Ritardo)."),
    ).toBeOnTheScreen();
  });

  test("to withdraw the loser takes the win away, and is noted under the table", async () => {
    await openTableWith(({ Borgo }) => ({ exclusions: [{ teamId: Borgo, reason: "withdrawn" }] }));

    await expectRanking("1° Aurora, 0 punti", "2° Colle, 0 punti");
    expect(
      await screen.findByText("Borgo: ritirata, le sue partite non contano."),
    ).toBeOnTheScreen();
  });
});
