import pMap from "p-map";
import { isGoal } from "../../functions/domain/match/events.js";
import { defaultMatchLength } from "../../functions/domain/teams/categories.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { matchSource } from "../../src/football/matches/queries.js";
import { readFromServer } from "../../src/lib/firestore.js";
import { SetupProblem } from "../emulators/processes.js";
import { addStages, create, randomId, send } from "../newsroomCalls.js";
import { guestsOf, legsOf, planIdOf, planOfSeason, tiesOf } from "./knockouts.js";
import { commandsOfMatch } from "./matchCommands.js";
import { readBracketTies } from "./readOutcome.js";
import { dayOfMatch, playerKey, playersOf } from "./seasonFile.js";

const MAP_OPTIONS = { concurrency: 4 };

const titleOf = ({ home, away }) => `${home} – ${away}`;

async function requireAccepted(subject, call) {
  try {
    return await call;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new SetupProblem(`${subject} was refused: ${error.message}`);
  }
}

function createNamed(editor, kind, name, fields) {
  return requireAccepted(`${kind} "${name}"`, create(editor, kind, fields));
}

// Published line-ups and events hold the odd contradiction, which should not cost a whole season.
async function sendOrWarn(editor, matchId, title, command) {
  try {
    await send(editor, matchId, command);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const isDetail = command.type === "setLineup" || command.type === "addEvent";
    if (!isDetail) throw new SetupProblem(`The result of ${title} was refused: ${error.message}`);
    console.warn(`Left out of ${title}: ${error.message}`);
    // Whatever was wrong with its scorer or its stoppage, a goal still counts.
    if (command.event && isGoal(command.event)) {
      const { type, teamId, minute } = command.event;
      await send(editor, matchId, { ...command, event: { type, teamId, minute } });
    }
  }
}

async function enterTeams(editor, season) {
  const teamIds = new Map();
  for (const name of new Set([...season.teams, ...guestsOf(season)])) {
    teamIds.set(name, await createNamed(editor, "Team", name, { name, category: season.category }));
  }
  return teamIds;
}

/** Enters those of the matches' players whom `players` does not have yet, and adds them to it. */
async function enterPlayers({ editor, teamIds, players }, matches) {
  async function enterPlayer({ team, player, position }) {
    const fields = { lastName: player, teamId: teamIds.get(team), position };
    return { id: await createNamed(editor, "Player", player, fields), team, player };
  }

  const isNew = ({ team, player }) => !players.has(playerKey(team, player));
  for (const entered of await pMap(playersOf(matches).filter(isNew), enterPlayer, MAP_OPTIONS)) {
    players.set(playerKey(entered.team, entered.player), entered);
  }
}

function enterCompetition(editor, season, teamIds) {
  return createNamed(editor, "Competition", season.name, {
    name: season.name,
    season: season.season,
    category: season.category,
    formula: season.matches.length === 0 && tiesOf(season).length > 0 ? "cup" : "league",
    liveCovered: true,
    teamIds: [...teamIds.values()],
    tieBreak: season.tieBreak ?? "goalDifference",
    exclusions: guestsOf(season).map((team) => {
      return { teamId: teamIds.get(team), reason: "outOfRanking" };
    }),
    penalties: (season.deductions ?? []).map(({ team, points }) => {
      return { teamId: teamIds.get(team), points, reason: "Decisione del giudice sportivo" };
    }),
  });
}

async function playMatch({ editor, season, teamIds, players }, matchId, match) {
  const ids = {
    team: (side) => teamIds.get(match[side]),
    player: (side, name) => players.get(playerKey(match[side], name))?.id ?? null,
  };
  for (const command of commandsOfMatch(match, defaultMatchLength(season.category) / 2, ids)) {
    await sendOrWarn(editor, matchId, titleOf(match), command);
  }
}

async function enterLeagueMatch(replay, match) {
  const { editor, season, teamIds, competitionId } = replay;
  const matchId = await createNamed(editor, "Match", titleOf(match), {
    competitionId,
    matchday: match.matchday,
    day: dayOfMatch(season, match),
    time: match.time,
    homeTeamId: teamIds.get(match.home),
    awayTeamId: teamIds.get(match.away),
  });
  await playMatch(replay, matchId, match);
}

// The file names no team for a leg: the server has made its match from the results so far.
async function enterLeg(replay, matchId, leg) {
  const { editor, db } = replay;
  const { homeTeam, awayTeam, day, version } = await readFromServer(
    matchSource(matchId).target(db),
  );
  const match = { ...leg, home: homeTeam.name, away: awayTeam.name };
  const fields = { day: leg.date ?? day, time: leg.time ?? null };
  const form = { id: matchId, version, formId: randomId(), fields };
  await requireAccepted(`Match "${titleOf(match)}"`, editor.call("newsroom.saveMatch", form));
  await enterPlayers(replay, [match]);
  await playMatch(replay, matchId, match);
}

async function enterKnockouts(replay) {
  const { editor, db, season, teamIds, competitionId } = replay;
  const plan = planOfSeason(season, teamIds);
  await requireAccepted("The bracket", addStages(editor, competitionId, plan));

  for (const tie of tiesOf(season)) {
    const { legs } = (await readBracketTies(db, competitionId)).get(planIdOf(season, tie.id));
    for (const [index, leg] of legsOf(tie).entries()) {
      if (legs[index]?.matchId) await enterLeg(replay, legs[index].matchId, leg);
      else console.warn(`Left out of ${tie.id}: the results so far give it no match to play.`);
    }
  }
}

/** Enters a season file through an editor's own calls, one call for each event. */
export async function enterSeason({ editor, db }, season) {
  const teamIds = await enterTeams(editor, season);
  const competitionId = await enterCompetition(editor, season, teamIds);
  const replay = { editor, db, season, teamIds, competitionId, players: new Map() };

  await enterPlayers(replay, season.matches);
  await pMap(season.matches, (match) => enterLeagueMatch(replay, match), MAP_OPTIONS);
  if (tiesOf(season).length > 0) await enterKnockouts(replay);
  return { competitionId, players: [...replay.players.values()] };
}
