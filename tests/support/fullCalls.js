import { aLeague, aPlayer, randomId } from "./league.js";

const aForm = (fields) => ({ id: randomId(), version: 0, formId: randomId(), fields });

/** A league match's commands, in an order that leaves the match scheduled again. */
function everyCommand({ teamId, starterId, reserveId }) {
  const eventId = randomId();
  const players = [
    { playerId: starterId, shirtNumber: 9, starter: true },
    { playerId: reserveId, shirtNumber: 18, starter: false },
  ];
  const goal = { type: "goal", teamId, playerId: starterId, minute: 45, addedTime: 2 };
  const change = { ...goal, type: "substitution", playerId: reserveId, playerOutId: starterId };
  const scorers = {
    home: [{ type: "penaltyGoal", playerId: starterId }],
    away: [{ type: "goal" }],
  };
  return [
    { type: "postpone" },
    { type: "reschedule", day: "2026-10-21", time: "15:30" },
    { type: "setLineup", side: "home", lineup: { coach: "Bianchi", players } },
    { type: "setReferee", referee: "Neri di Lodi" },
    { type: "start", at: Date.now() },
    { type: "setClock", minute: 7 },
    { type: "addEvent", id: eventId, event: goal, seenEventIds: ["earlier"] },
    { type: "settleDoubledEvent", eventId, isSameEvent: true },
    { type: "editEvent", eventId, event: change, base: goal },
    { type: "removeEvent", eventId },
    { type: "endFirstHalf" },
    { type: "startSecondHalf" },
    { type: "suspend" },
    { type: "resume" },
    { type: "finish" },
    { type: "reopen" },
    { type: "recordResult", homeScore: 2, awayScore: 1, scorers, extraTime: false },
    { type: "close" },
    { type: "overrideMinutes", playerId: starterId, minutes: 80 },
    { type: "award", awarded: { homeScore: 0, awayScore: 3, bothLose: true } },
    { type: "takeBack" },
  ].map((command) => ({ id: randomId(), ...command }));
}

/**
 * Valid calls with the commands and optional fields that the tour leaves out, as
 * `[action, makeInput]`. Each input has new ids, or the server would ignore it as a repeat.
 */
export async function fullCallsOf(editor) {
  const league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  const competitionId = league.id;
  const teamId = league.teams.Aurora;
  const starterId = await aPlayer(editor, teamId);
  const reserveId = await aPlayer(editor, teamId, { lastName: "Verdi" });
  const coveredId = await league.aMatch();

  const competition = {
    name: "Coppa",
    category: "u15",
    season: "2026/27",
    liveCovered: true,
    teamIds: league.fields.teamIds,
    matchLength: 70,
    tieBreak: "headToHead",
    penalties: [{ teamId, points: 1, reason: "Rinuncia" }],
    exclusions: [{ teamId, reason: "withdrawn" }],
    tieOrders: [{ reason: "lots", teamIds: league.fields.teamIds }],
    zones: [{ kind: "playoff", from: 1, to: 2 }],
  };
  const player = { lastName: "Riva", teamId, position: "FW", strengths: ["Dribbling"] };
  const gem = { kind: "gemme", playerIds: [starterId], title: "Un talento", body: "Segna." };
  const calendar = "Giornata;Data;Casa;Ospite\n3;01/11/2026;Borgo;Aurora";
  const source = { name: "calendario.csv", base64: Buffer.from(calendar).toString("base64") };
  const filters = { position: "FW", birthYear: 2008, includesYounger: true, onlyUnderage: true };
  const scope = { season: "2026/27", category: "u15", province: "Trieste" };

  return Object.entries({
    "matches.applyCommands": () => ({
      matchId: coveredId,
      commands: everyCommand({ teamId, starterId, reserveId }),
    }),
    "newsroom.saveCompetition": () => aForm(competition),
    "newsroom.savePlayer": () => aForm(player),
    "columns.publish": () => aForm(gem),
    "imports.importSpreadsheet": () => ({ competitionId, kind: "calendar", source, answers: {} }),
    "stats.getLeaderboard": () => ({ ...scope, ...filters }),
  });
}
