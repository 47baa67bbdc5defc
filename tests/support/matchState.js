import {
  competitionSchema,
  competitionWith,
  newCompetition,
} from "../../functions/domain/competitions/competition.js";
import { applyCommand } from "../../functions/domain/match/applyCommand.js";
import { commandSchema, playerIdsNamedBy } from "../../functions/domain/match/commandSchema.js";
import { matchWith, newMatch } from "../../functions/domain/match/fixture.js";
import { EMPTY_RECORD } from "../../functions/domain/match/matchRecord.js";
import { parseInput } from "../../functions/domain/schema.js";
import { DAY, kickoffOf, MINUTE } from "../../functions/domain/time.js";
import { randomId } from "./league.js";
import { aTie } from "./ties.js";

const KICKOFF = { day: "2026-10-18", time: "15:00" };

/** The instant so many minutes after kick-off. */
export function afterMinutes(minutes) {
  return kickoffOf(KICKOFF.day, KICKOFF.time) + minutes * MINUTE;
}

/** A state after more commands, with no server. Each player's name is their id. */
export function play(state, ...commands) {
  return commands.reduce((next, given) => {
    const command = parseInput(commandSchema, { id: randomId(), at: afterMinutes(0), ...given });
    const people = playerIdsNamedBy(command).map((id) => [
      id,
      { name: id, birthYear: null, position: null },
    ]);
    return applyCommand(next, command, {
      editorId: "rita",
      now: afterMinutes(0) + DAY,
      people: Object.fromEntries(people),
    });
  }, state);
}

/** The `{ match, record }` of "aurora" at home to "borgo". */
export function aScheduledMatch(competitionFields = {}) {
  const teams = [
    { id: "aurora", name: "Aurora", crestUrl: null },
    { id: "borgo", name: "Borgo", crestUrl: null },
  ];
  const defaults = {
    name: "Girone A",
    category: "eccellenza",
    season: "2026/27",
    liveCovered: true,
  };
  const fields = competitionSchema.parse({
    ...defaults,
    teamIds: ["aurora", "borgo"],
    ...competitionFields,
  });
  const competition = competitionWith(newCompetition("league", "rita"), fields, teams);
  const fixture = {
    competitionId: "league",
    matchday: 1,
    homeTeamId: "aurora",
    awayTeamId: "borgo",
    venue: null,
    ...KICKOFF,
  };
  return {
    match: matchWith(newMatch("match", competition), fixture, competition),
    record: EMPTY_RECORD,
  };
}

export function aLiveMatch(...commands) {
  return play(aScheduledMatch(), { id: "kickoff", type: "start" }, ...commands);
}

export function aFinishedMatch(...commands) {
  return aLiveMatch(...commands, { id: "final", type: "finish", at: afterMinutes(110) });
}

export function aScheduledLeg(tieFields) {
  const { match, record } = aScheduledMatch();
  return { match: { ...match, tie: aTie(tieFields) }, record };
}

const whistles = (...types) => types.map((type) => ({ id: type, type }));

export const TO_SECOND_HALF = whistles("start", "endFirstHalf", "startSecondHalf");
export const TO_EXTRA_TIME = [...TO_SECOND_HALF, ...whistles("endRegularTime", "startExtraTime")];
export const TO_LAST_PERIOD = [
  ...TO_EXTRA_TIME,
  ...whistles("endFirstExtraHalf", "startSecondExtraHalf"),
];
export const TO_SHOOT_OUT = [...TO_LAST_PERIOD, ...whistles("startShootOut")];

/** A shoot-out's taps, the home side first: in "ox ox", o is scored and x is missed. */
export function someKicks(outcomes) {
  return [...outcomes.replaceAll(" ", "")].map((outcome, index) => ({
    id: randomId(),
    type: "addKick",
    side: index % 2 === 0 ? "home" : "away",
    number: Math.floor(index / 2) + 1,
    isScored: outcome === "o",
  }));
}
