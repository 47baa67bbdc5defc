import { isUnplayed } from "../../functions/domain/match/resultEntry.js";
import { unpackBracket } from "../../functions/domain/stages/publicBracket.js";
import { aLeague, aResult, randomId, send } from "./league.js";

export const team = (teamId) => ({ type: "team", teamId });
export const place = (number, groupId = null) => ({ type: "place", place: number, groupId });
export const winnerOf = (tieId) => ({ type: "winner", tieId });
export const loserOf = (tieId) => ({ type: "loser", tieId });

/** A round in May 2026. `pairs` has the two sides of each tie, by its id. */
export function aRound(name, pairs, { rules, ...settings } = {}) {
  return {
    id: `round-${Object.keys(pairs)[0]}`,
    name,
    rules: { legs: 1, ifLevel: "shootOut", ...rules },
    dates: [{ day: "2026-05-10", time: "16:30" }, { day: "2026-05-17" }],
    ties: Object.entries(pairs).map(([id, sides]) => ({ id, sides })),
    ...settings,
  };
}

export function aKnockOut(...rounds) {
  return { id: "knock-out", name: "Play-off", kind: "knockOut", rounds };
}

/** `groups` has the sides of each group, by its id, which is also its letter. */
export function aGroupStage(id, groups, settings = {}) {
  return {
    id,
    name: "Gironi",
    kind: "groups",
    dates: [{ day: "2025-09-07", time: "15:30" }],
    groups: Object.entries(groups).map(([letter, sides]) => {
      return { id: letter, name: `Girone ${letter}`, sides };
    }),
    ...settings,
  };
}

/** 1st–4th and 2nd–3rd and then a final, each at the better-placed side, which a draw sends through. */
export function aPlayOff({ rules, ...settings } = {}) {
  const usual = { host: "betterPlaced", rules: { ifLevel: "betterPlaced" } };
  const semis = { "semi-1": [place(1), place(4)], "semi-2": [place(2), place(3)] };
  return aKnockOut(
    aRound("Semifinali", semis, { ...usual, ...settings, rules: { ...usual.rules, ...rules } }),
    aRound("Finale", { final: [winnerOf("semi-1"), winnerOf("semi-2")] }, usual),
  );
}

/** `aLeague` of 2025/26, with the means to give it stages. `server` is `aServer()` or the `backend`. */
export async function aStagedCompetition(server, editor, fields) {
  const competition = await aLeague(editor, { season: "2025/26", ...fields });
  const { id } = competition;
  const formId = randomId();
  const titleOf = ({ homeTeam, awayTeam }) => `${homeTeam.name}–${awayTeam.name}`;

  async function readMatches() {
    const { docs } = await server.db.collection("matches").where("competitionId", "==", id).get();
    const orderOf = (match) => `${match.matchday} ${titleOf(match)}`;
    return docs
      .map((snapshot) => snapshot.data())
      .sort((first, second) => orderOf(first).localeCompare(orderOf(second)));
  }

  async function readStageMatches() {
    return (await readMatches()).filter(({ stage }) => stage);
  }

  return {
    ...competition,
    readMatches,
    savePlan: (plan) =>
      editor.call("newsroom.saveStages", { id, version: 0, formId, fields: plan }),
    readBracket: async () => unpackBracket(await server.read(`brackets/${id}`)),
    /** The matches of its stages that are still to be played, as "Aurora–Borgo". */
    readFixtures: async () => (await readStageMatches()).filter(isUnplayed).map(titleOf),
    findMatch: async (title) => (await readStageMatches()).find((one) => titleOf(one) === title),
  };
}

/** One in which all have met once, and each team has beaten those listed after it by 1–0. */
export async function aFinishedLeague(server, editor, fields = {}) {
  const { teamNames = ["Aurora", "Borgo", "Colle", "Dora"] } = fields;
  const league = await aStagedCompetition(server, editor, { ...fields, teamNames });
  const matchIds = {};
  for (const [index, home] of teamNames.entries()) {
    for (const away of teamNames.slice(index + 1)) {
      matchIds[`${home}–${away}`] = await league.aMatch(home, away);
      await send(editor, matchIds[`${home}–${away}`], aResult(1, 0));
    }
  }
  return { ...league, matchIds };
}
