import { minuteAt } from "../../functions/domain/match/clock.js";
import { replayLineup } from "../../functions/domain/match/pitch.js";
import { SIDES, teamIdOn } from "../../functions/domain/match/sides.js";
import { isLive, LIVE_STATUSES } from "../../functions/domain/match/status.js";
import { dayOf, MINUTE, timeOf } from "../../functions/domain/time.js";
import { readQuery } from "../../functions/lib/documents.js";
import { randomId, send } from "../newsroomCalls.js";
import { DEMO_COMMAND_PREFIX, INTERVAL_MINUTES } from "./playMatch.js";
import { createRandom } from "./random.js";

const MIN_LIVE_MATCHES = 8;
const STOPPAGE_MINUTES = 2;
const MAX_SUBSTITUTIONS = 5;
const EVENT_TYPES_IN_TURN = ["goal", "yellow", "goal", "substitution"];

const random = createRandom(1921);

function isUntouched({ record }) {
  return record.handledIds.every((id) => id.startsWith(DEMO_COMMAND_PREFIX));
}

function report(desk, { match }, ...commands) {
  const withIds = commands.map((command) => ({ ...command, id: DEMO_COMMAND_PREFIX + randomId() }));
  return send(desk, match.id, ...withIds);
}

function dueWhistleOf({ match }, now) {
  if (match.status === "halftime") {
    return now - match.clock.stoppedAt >= INTERVAL_MINUTES * MINUTE ? "startSecondHalf" : null;
  }
  if (minuteAt(match, now).addedTime < STOPPAGE_MINUTES) return null;
  return match.clock.period === 1 ? "endFirstHalf" : "finish";
}

/** The players of an event on one side, or null if it has none for that. */
function somePlayersFor(type, state, side) {
  const { people, events } = state.record;
  const { onPitch, spells } = replayLineup(state, side);
  const outfield = [...spells.keys()].filter((id) => people[id].position !== "GK");
  const playing = outfield.filter((id) => onPitch.has(id));
  const earlier = events.filter((event) => event.type === type && spells.has(event.playerId));

  if (type === "goal") {
    return { playerId: random.pick(playing.filter((id) => people[id].position !== "DF")) };
  }
  if (type === "yellow") {
    const unbooked = playing.filter((id) => !earlier.some(({ playerId }) => playerId === id));
    return unbooked.length > 0 ? { playerId: random.pick(unbooked) } : null;
  }
  if (state.match.clock.period === 1 || earlier.length >= MAX_SUBSTITUTIONS) return null;
  const unused = outfield.filter((id) => spells.get(id).length === 0);
  return { playerOutId: random.pick(playing), playerId: random.pick(unused) };
}

async function reportSomeEvent(desk, inPlay, now) {
  const type = EVENT_TYPES_IN_TURN[Math.floor(now / MINUTE) % EVENT_TYPES_IN_TURN.length];
  const state = random.pick(inPlay);
  const side = random.pick(SIDES);
  const players = somePlayersFor(type, state, side);
  if (!players) return;

  const { match } = state;
  const event = { type, teamId: teamIdOn(match, side), ...players, ...minuteAt(match, now) };
  await report(desk, state, { type: "addEvent", event });
}

/** Brings forward the next league match whose teams are neither playing nor awaiting a reporter. */
async function kickOffAnother(desk, matches, now) {
  const busyTeamIds = matches
    .filter((match) => isLive(match) || match.ownerId !== desk.id)
    .flatMap(({ teamIds }) => teamIds);
  const playable = matches
    .filter(({ stage, teamIds }) => !stage && !teamIds.some((id) => busyTeamIds.includes(id)))
    .sort((first, second) => first.kickoff - second.kickoff);

  for (const { id } of playable) {
    const { lastLineups, ...state } = await desk.call("matches.getRecord", { matchId: id });
    if (isUntouched(state) && SIDES.every((side) => lastLineups[side])) {
      const move = { type: "move", day: dayOf(now), time: timeOf(now) };
      const lineups = SIDES.map((side) => {
        return { type: "setLineup", side, lineup: lastLineups[side].lineup };
      });
      await report(desk, state, move, ...lineups, { type: "start" });
      return;
    }
  }
}

/**
 * One minute of the demo's live matches, sent as the `desk`: the whistles that are due, one event,
 * and a kick-off if few are left. A match in which a person has entered anything is left to them.
 */
export async function playOneMinute(context, desk) {
  const now = context.now();
  const unfinished = context.db
    .collection("matches")
    .where("status", "in", ["scheduled", ...LIVE_STATUSES]);
  const matches = (await readQuery(unfinished)).filter((match) => match.competition.liveCovered);
  const live = matches.filter(isLive);

  const inPlay = [];
  for (const { id } of live.filter(({ ownerId }) => ownerId === desk.id)) {
    const state = await desk.call("matches.getRecord", { matchId: id });
    if (!isUntouched(state)) continue;

    const whistle = dueWhistleOf(state, now);
    if (whistle) await report(desk, state, { type: whistle });
    else if (state.match.status === "live") inPlay.push(state);
  }
  if (inPlay.length > 0) await reportSomeEvent(desk, inPlay, now);
  if (live.length < MIN_LIVE_MATCHES) await kickOffAnother(desk, matches, now);
}
