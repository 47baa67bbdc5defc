import { isUnplayed } from "../match/resultEntry.js";
import { decideTie, legScoreOf } from "../match/tie.js";
import { isGapTooWide } from "./places.js";
import { dueTeamIdsOf, shownSidesOf } from "./sides.js";
import { dateOf, legKeyOf } from "./stageMatch.js";

const LEG_NAMES = ["andata", "ritorno"];

const reversed = ([first, second]) => [second, first];
const idOf = ({ id }) => id;

/** A team's row in the latest table that lists it, or null. */
function rankOf(teamId, { tables }) {
  for (const table of [...tables.values()].reverse()) {
    const row = table.rows.find((candidate) => candidate.teamId === teamId);
    if (row) return row.position === null ? null : { ...row, table };
  }
  return null;
}

/** Points are compared only within one finished table. */
function comparePlaces(teamIds, known) {
  const [first, second] = teamIds.map((teamId) => rankOf(teamId, known));
  const places = [first?.position ?? null, second?.position ?? null];
  if (!first || !second || places[0] === places[1]) {
    return { places, betterPlacedId: null, gap: null };
  }
  const areComparable = first.table === second.table && first.table.isOver;
  return {
    places,
    betterPlacedId: places[0] < places[1] ? first.teamId : second.teamId,
    gap: areComparable ? Math.abs(first.points - second.points) : null,
  };
}

/** Once a leg has begun its teams stay, whoever is now due: only the owner may change that. */
function pairingOf(tie, round, begunLeg, known) {
  const dueIds = dueTeamIdsOf(tie, known);
  const isCancelled = !tie.keptTeamIds && isGapTooWide(round, comparePlaces(dueIds, known).gap);
  if (!begunLeg) return { teamIds: dueIds, isCancelled, dispute: null };

  const playedIds = [begunLeg.homeTeamId, begunLeg.awayTeamId];
  const isReversed = playedIds[0] === dueIds[1] || playedIds[1] === dueIds[0];
  const isDisputed = isCancelled || playedIds.some((teamId) => !dueIds.includes(teamId));
  return {
    teamIds: isReversed ? reversed(playedIds) : playedIds,
    isCancelled: false,
    dispute: isDisputed ? { due: shownSidesOf(tie, dueIds, known), isCancelled } : null,
  };
}

/** The better-placed side is at home in the last leg. */
function firstHostOf(round, { teamIds, betterPlacedId, begunLeg }) {
  if (begunLeg) return begunLeg.tie.leg === 1 ? begunLeg.homeTeamId : begunLeg.awayTeamId;
  if (round.host === "firstSide" || !betterPlacedId) return teamIds[0];
  return round.rules.legs === 1 ? betterPlacedId : teamIds.find((id) => id !== betterPlacedId);
}

function prizeOf(stage, round) {
  if (stage.zone === "playout") return "safety";
  return /^finale\b/i.test(round.name) ? "title" : "nextRound";
}

function stageSummaryOf({ stage, round }, leg, { followsLeague }) {
  const title = followsLeague ? `${stage.name} · ${round.name}` : round.name;
  const label = round.rules.legs === 1 ? title : `${title}, ${LEG_NAMES[leg - 1]}`;
  return { id: stage.id, name: stage.name, round: label, followsLeague, group: null };
}

function firstLegSeenFromSecond(firstLeg) {
  if (firstLeg?.status !== "finished") return null;
  const { homeScore, awayScore } = legScoreOf(firstLeg);
  return { homeScore: awayScore, awayScore: homeScore };
}

function fixturesOf(tie, setting, { stored, ...pairing }, known) {
  const { stage, round, firstMatchday } = setting;
  const { teamIds, betterPlacedId } = pairing;
  const firstPair = firstHostOf(round, pairing) === teamIds[0] ? teamIds : reversed(teamIds);

  return stored.map((match, index) => {
    const [homeTeamId, awayTeamId] = index === 0 ? firstPair : reversed(firstPair);
    return {
      matchday: firstMatchday + index,
      ...dateOf(match, round.dates[index]),
      homeTeamId,
      awayTeamId,
      voidReason: null,
      stage: stageSummaryOf(setting, index + 1, known),
      tie: {
        id: tie.id,
        name: known.names.get(tie.id),
        leg: index + 1,
        rules: round.rules,
        prize: prizeOf(stage, round),
        betterPlacedId,
        firstLeg: index === 0 ? null : firstLegSeenFromSecond(stored[0]),
      },
    };
  });
}

/** A leg as the bracket shows it. Its figures are in the order of the tie's sides. */
function shownLegOf(match, planned, teamIds) {
  const inOrder = ({ homeScore, awayScore }) =>
    match.homeTeamId === teamIds[0] ? [homeScore, awayScore] : [awayScore, homeScore];
  const onPitch = match && !match.awarded ? match : null;
  return {
    matchId: match?.id ?? null,
    ...dateOf(match, planned),
    status: match?.status ?? "scheduled",
    scores: match?.status === "finished" ? inOrder(legScoreOf(match)) : null,
    shootOut: onPitch?.shootOut ? inOrder(onPitch.shootOut) : null,
    isAwarded: Boolean(match?.awarded),
  };
}

function followTie(tie, setting, known) {
  const { round } = setting;
  const { id } = tie;
  const name = known.names.get(id);
  const stored = [1, 2]
    .slice(0, round.rules.legs)
    .map((leg) => known.matches.get(legKeyOf(id, leg)));
  const begun = stored.filter((match) => match && !isUnplayed(match));
  const { teamIds, isCancelled, dispute } = pairingOf(tie, round, begun[0], known);
  const { places, betterPlacedId, gap } = comparePlaces(teamIds, known);
  const isAwarded = tie.awardedTo !== null && teamIds.includes(tie.awardedTo);
  const isToBePlayed = !isAwarded && !isCancelled;

  const pairing = { stored, teamIds, betterPlacedId, begunLeg: begun[0] };
  const fixtures = (teamIds.includes(null) ? [] : fixturesOf(tie, setting, pairing, known)).filter(
    (_, index) => isToBePlayed || begun.includes(stored[index]),
  );

  function verdict() {
    if (isAwarded) return { winnerId: tie.awardedTo, reason: "awarded" };
    if (isCancelled) return { winnerId: betterPlacedId, reason: "gap" };
    if (stored.at(-1)?.status !== "finished") return { winnerId: null, reason: null };
    return decideTie({ ...stored.at(-1), ...fixtures.at(-1) });
  }

  const { winnerId, reason, needs } = verdict();
  const tasks = [
    dispute && { type: "dispute", id, name, teamIds, ...dispute, matchIds: begun.map(idOf) },
    needs === "shootOut" && { type: "shootOut", id: stored.at(-1).id, name, teamIds },
  ];
  const sides = shownSidesOf(tie, teamIds, known).map((side, index) => {
    const { type, tieId } = tie.sides[index];
    const place = known.followsLeague ? places[index] : null;
    return { ...side, place, winnerOf: type === "winner" ? tieId : null };
  });
  const legs = stored.flatMap((match, index) => {
    if (!isToBePlayed && !begun.includes(match)) return [];
    return shownLegOf(teamIds.includes(null) ? null : match, round.dates[index], teamIds);
  });
  return {
    shown: { id, name, sides, legs, winnerId, reason, gap: isCancelled ? gap : null },
    loserId: winnerId && teamIds.find((teamId) => teamId !== winnerId),
    fixtures,
    tasks: tasks.filter(Boolean),
  };
}

function followRound(setting, known) {
  const { stage, round } = setting;
  const ties = round.ties.map((tie) => {
    const followed = followTie(tie, setting, known);
    const { winnerId, reason } = followed.shown;
    known.outcomes.set(tie.id, { winnerId, loserId: followed.loserId, reason });
    return followed;
  });
  const { id, name, rules, host, pointsGap } = round;
  const prize = prizeOf(stage, round);
  const fixtures = ties.flatMap((tie) => tie.fixtures);
  const tasks = ties.flatMap((tie) => tie.tasks);
  if (fixtures.some(({ day }) => day === null)) {
    tasks.push({ type: "undatedRound", id, stageId: stage.id, name });
  }
  return {
    shown: { id, name, rules, host, pointsGap, prize, ties: ties.map((tie) => tie.shown) },
    fixtures,
    tasks,
  };
}

/** Works a knock-out stage out, and adds the outcome of each tie to what is `known`. */
export function followKnockOut(stage, firstMatchday, known) {
  const rounds = stage.rounds.map((round, index) =>
    followRound({ stage, round, firstMatchday: firstMatchday + LEG_NAMES.length * index }, known),
  );
  return {
    shown: { zone: stage.zone, rounds: rounds.map((round) => round.shown) },
    fixtures: rounds.flatMap((round) => round.fixtures),
    tasks: rounds.flatMap((round) => round.tasks),
  };
}
