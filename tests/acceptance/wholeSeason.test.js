import { screen } from "@testing-library/react-native";
import { acceptInInbox, addStages } from "../../dev/newsroomCalls.js";
import { seasonAfter } from "../../functions/domain/competitions/season.js";
import { placementsOf, teamIdsPlacedIn } from "../../functions/domain/seasons/placements.js";
import { addDays, dayOf, kickoffOf, seasonOf } from "../../functions/domain/time.js";
import { readQuery } from "../../functions/lib/documents.js";
import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { aClubResult, asCorrespondent } from "../support/correspondents.js";
import { inItalian } from "../support/dates.js";
import { anEmptyBackend } from "../support/emptyBackend.js";
import { edit } from "../support/forms.js";
import { anImporter } from "../support/importing.js";
import { aResult, create, randomId, send } from "../support/league.js";
import { aPhone, tap } from "../support/phone.js";
import { aPrintedCalendar } from "../support/printedCalendar.js";
import { runScript } from "../support/scripts.js";
import { startNextSeason } from "../support/seasons.js";
import { aKnockOut, aRound, place, team, winnerOf } from "../support/stages.js";

// One season of four teams, from an empty database. Its sixth and last matchday was yesterday. Each
// test is a step, and goes on from the one before it.

const [AURORA, BORGO, COLLE, DORA] = ["Aurora", "Borgo", "Colle", "Dora"];
const STRIKER = "Rossi";
const NICKNAME = "Bomber";
const TODAY = dayOf(Date.now());

const dayOfMatchday = (matchday) => addDays(TODAY, 7 * (matchday - 6) - 1);

let backend, desk, subscriber, league, cupId;

beforeAll(async () => {
  backend = await anEmptyBackend();
  desk = await backend.anEditor();
  subscriber = await backend.aSubscriber();
});

afterAll(() => backend.close());

function readWhere(collection, field, value) {
  return readQuery(backend.db.collection(collection).where(field, "==", value));
}

function idOf(teamName) {
  return league.teamIds.find((id) => league.teams[id].name === teamName);
}

async function findUnplayed(home, away, competitionId = league.id) {
  const matches = await readWhere("matches", "teamIds", [idOf(home), idOf(away)]);
  return matches.find((one) => one.competitionId === competitionId && one.status === "scheduled");
}

async function findPlayerId(lastName) {
  const [player] = await readWhere("playerDetails", "lastName", lastName);
  return player.id;
}

function open(path, user) {
  return aPhone({ suite: backend.suite, user, link: `tribunetta://${path}` });
}

function openCompetition(id, user) {
  return open(`competizione/${id}`, user);
}

function findRow(start) {
  return screen.findByLabelText(new RegExp(`^${start}`));
}

test("the federation's calendar makes the teams and their matches", async () => {
  const competitionId = await create(desk, "Competition", {
    name: "Under 19 Girone A",
    category: "u19",
    season: seasonOf(kickoffOf(dayOfMatchday(1), null)),
    liveCovered: false,
  });
  const calendar = aPrintedCalendar({
    title: "UNDER 19 GIRONE: A",
    teams: [AURORA, BORGO, COLLE, DORA].map((name) => name.toUpperCase()),
    firstDay: dayOfMatchday(1),
    returnDay: dayOfMatchday(4),
  });

  await anImporter(backend, desk, { competitionId }).save([calendar]);

  league = await backend.read(`competitions/${competitionId}`);
  await open(`competizione/${league.id}/6`);
  expect(await findRow(`${COLLE} .*${AURORA}`)).toBeOnTheScreen();
});

test("a sheet of rosters fills a team's squad", async () => {
  const sheet = ["Squadra;Cognome;Nome;Ruolo", `${AURORA};${STRIKER};Mario;A`];

  await anImporter(backend, desk, { competitionId: league.id }).save(sheet);

  await open(`squadra/${idOf(AURORA)}`, subscriber);
  await tap("Rosa", "tab");
  expect(await screen.findByText(`Mario ${STRIKER}`)).toBeOnTheScreen();
});

test("a cup's shoot-out sends its winner to the final", async () => {
  cupId = await create(desk, "Competition", { ...league, name: "Coppa", formula: "cup" });
  const dates = [{ day: addDays(dayOfMatchday(3), 3) }];
  const knockOut = aKnockOut(
    aRound("Semifinale", { semi: [team(idOf(BORGO)), team(idOf(COLLE))] }, { dates }),
    aRound("Finale", { final: [team(idOf(AURORA)), winnerOf("semi")] }, { dates: [] }),
  );
  await addStages(desk, cupId, { stages: [knockOut] });
  const semiFinal = await findUnplayed(BORGO, COLLE, cupId);

  await send(desk, semiFinal.id, { ...aResult(1, 1), shootOut: { homeScore: 2, awayScore: 4 } });

  await openCompetition(cupId);
  expect(await findRow(`Finale: ${AURORA} contro ${COLLE}`)).toBeOnTheScreen();
});

test("the results in a chat reach the table", async () => {
  const sent = `[${inItalian(dayOfMatchday(1))}, 19:30] Franco:`;

  await acceptInInbox(
    desk,
    `${sent} ${BORGO} - ${COLLE} 1 a 1`,
    `${sent} ${AURORA} - ${DORA} 2-0`,
    `reti: 2 ${STRIKER}`,
  );

  await openCompetition(league.id);
  expect(await findRow(`1° ${AURORA}, 3 punti`)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, 1 punto, giocate 1/)).toHaveLength(2);
});

test("a club's result is published with its new scorer once the desk accepts it", async () => {
  const { id: matchId, teamIds } = await findUnplayed(BORGO, AURORA);
  const { clubId } = await backend.read(`teams/${idOf(AURORA)}`);
  const official = await asCorrespondent(await backend.aReader("Franco Neri"), desk, clubId);
  const scorer = { id: randomId(), fields: { lastName: NICKNAME, teamId: idOf(AURORA) } };
  const command = aClubResult(0, 1, { away: [scorer.id] });
  const sent = { matchId, teamIds, command, newPlayers: [scorer] };
  await official.call("correspondents.sendResult", sent);
  const [proposal] = await readWhere("proposals", "matchId", matchId);

  await desk.call("proposals.accept", { id: proposal.id, score: { homeScore: 0, awayScore: 1 } });

  await openCompetition(league.id);
  await tap("Marcatori", "tab");
  expect(await findRow(`2° ${NICKNAME}, 1 gol`)).toBeOnTheScreen();
});

test("a comunicato corrects a result and bans a player", async () => {
  await acceptInInbox(
    desk,
    "UNDER 19",
    `RISULTATI UFFICIALI GARE DEL ${inItalian(dayOfMatchday(1))}`,
    "GIRONE A - 1 Giornata - A",
    `${BORGO} - ${COLLE} 2 - 1`.toUpperCase(),
    "GIUDICE SPORTIVO",
    "UNDER 19",
    `GARE DEL ${inItalian(dayOfMatchday(2))}`,
    "SQUALIFICA PER DUE GARE",
    `${STRIKER} Mario (${AURORA})`.toUpperCase(),
  );

  await openCompetition(league.id, subscriber);
  expect(await findRow(`2° ${BORGO}, 3 punti`)).toBeOnTheScreen();
  await tap(/Squalificati e diffidati/);
  expect(await findRow(`Mario ${STRIKER}, Squalificato: 2 giornate`)).toBeOnTheScreen();
});

test("a match that the federation moves says so on its page", async () => {
  const match = await findUnplayed(BORGO, DORA);
  const row = `A 3 R ${BORGO} ${DORA} ${inItalian(addDays(TODAY, 3))} 18:00`;

  await acceptInInbox(desk, "VARIAZIONI AL PROGRAMMA GARE", "UNDER 19", row.toUpperCase());

  await open(`partita/${match.id}`);
  expect(await screen.findByText(/^Posticipata a \S+ alle 18:00/)).toBeOnTheScreen();
});

test("a withdrawal takes away the points won against that team", async () => {
  const exclusions = [{ teamId: idOf(DORA), reason: "withdrawn" }];

  await edit(backend, desk, "Competition", league.id, { exclusions });

  await openCompetition(league.id);
  expect(await findRow(`1° ${AURORA}, 3 punti, giocate 1`)).toBeOnTheScreen();
});

test("a merge makes one scorer of the roster's player and the club's nickname", async () => {
  const pair = { keptId: await findPlayerId(STRIKER), goneId: await findPlayerId(NICKNAME) };

  await desk.call("newsroom.merge", { id: randomId(), kind: "player", ...pair });

  await openCompetition(league.id);
  await tap("Marcatori", "tab");
  expect(await findRow(`1° Mario ${STRIKER}, 3 gol`)).toBeOnTheScreen();
});

test("the last result fills the play-off, and a draw gives it to the better-placed side", async () => {
  const settings = { rules: { ifLevel: "betterPlaced" }, dates: [{ day: TODAY }] };
  const playOff = aKnockOut(aRound("Finale", { final: [place(2), place(3)] }, settings));
  await addStages(desk, league.id, { stages: [{ ...playOff, zone: "playoff" }] });
  for (const [home, away, result] of [
    [AURORA, COLLE, aResult(1, 0)],
    [COLLE, BORGO, aResult(0, 0)],
    [AURORA, BORGO, aResult(1, 0)],
    [COLLE, AURORA, aResult(0, 1)],
  ]) {
    await send(desk, (await findUnplayed(home, away)).id, result);
  }

  await send(desk, (await findUnplayed(BORGO, COLLE)).id, aResult(2, 2));

  await openCompetition(league.id);
  await tap("Play-off", "tab");
  expect(
    await findRow(`Finale: ${BORGO} contro ${COLLE}, 2 a 2, Vince ${BORGO}`),
  ).toBeOnTheScreen();
});

test("the next season starts from no points, without the team that withdrew", async () => {
  const ended = await desk.call("newsroom.getSeasonEnd", { season: league.season });
  const origin = ended.find(({ id }) => id === league.id);
  const proposedIds = teamIdsPlacedIn(origin, placementsOf(ended));

  const next = await startNextSeason(backend, desk, league.id, proposedIds);

  await openCompetition(next.id);
  await screen.findByText(`Stagione ${seasonAfter(league.season)}`);
  expect(screen.getAllByLabelText(/, 0 punti, giocate 0/)).toHaveLength(3);
  expect(screen.queryByText(DORA)).toBeNull();
});

test("a recount of the whole project finds no difference", async () => {
  await refreshLeaderboards(backend.context);

  const { stdout, stderr } = await runScript(backend, "recount").catch((failure) => failure);

  expect(stdout || stderr).toBe("Every score, table and total equals the recount.\n");
});
