import fc from "fast-check";
import { resultOf } from "../../functions/domain/standings/result.js";
import { computeTable } from "../../functions/domain/standings/table.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { aFinishedLeague, aPlayOff } from "../support/stages.js";

const SEEDED = { seed: 1921, numRuns: 3, endOnFailure: true };
const GAP = 8;

const score = fc.tuple(fc.nat(2), fc.nat(2));
const step = fc.record({
  isInLeague: fc.nat(3).map((roll) => roll === 0),
  pick: fc.nat(59),
  // With none, the result is taken back.
  score: fc.option(score, { freq: 6 }),
});

const goalsOf = (teamId, legs) =>
  legs.reduce((sum, leg) => sum + (leg.homeTeamId === teamId ? leg.homeScore : leg.awayScore), 0);

function finalTableOf(competition, matches) {
  const results = matches.filter(({ stage }) => !stage).map(resultOf);
  if (results.includes(null)) return [null, null, null, null];
  const rows = computeTable(competition, results);
  const countsOf = ({ points, gf, ga }) => [points, gf, ga].join();
  const isLevel = (row) => rows.some((other) => other !== row && countsOf(other) === countsOf(row));
  return rows.map((row) => (isLevel(row) ? null : row));
}

/** The play-off worked out from nothing but the stored results. */
function expectedTiesOf(competition, matches) {
  const ties = [];

  function play(id, legCount, rows) {
    const tie = {
      id,
      teamIds: rows.map((row) => row?.teamId ?? null),
      hostIds: [],
      winnerId: null,
    };
    ties.push(tie);
    if (rows.includes(null)) return null;

    const [better, worse] = rows.toSorted((first, second) => first.position - second.position);
    let winner = better;
    if (id === "final" || better.points - worse.points < GAP) {
      tie.hostIds = [worse.teamId, better.teamId].slice(-legCount);
      const legs = matches.filter((match) => match.tie?.id === id && match.status === "finished");
      if (legs.length < legCount) return null;
      if (goalsOf(worse.teamId, legs) > goalsOf(better.teamId, legs)) winner = worse;
    }
    tie.winnerId = winner.teamId;
    return winner;
  }

  const [first, second, third, fourth] = finalTableOf(competition, matches);
  play("final", 1, [play("semi-1", 2, [first, fourth]), play("semi-2", 2, [second, third])]);
  return ties;
}

function storedTiesOf({ stages: [playOff] }, matches) {
  return playOff.rounds
    .flatMap(({ ties }) => ties)
    .map(({ id, sides, winnerId }) => ({
      id,
      teamIds: sides.map(({ teamId }) => teamId),
      hostIds: matches.filter(({ tie }) => tie?.id === id).map(({ homeTeamId }) => homeTeamId),
      winnerId,
    }));
}

// A result that is missing is entered first, or the bracket would seldom be reached.
function chooseMatch(matches, { isInLeague, pick }) {
  const inLeague = matches.filter(({ stage }) => !stage);
  const inPlayOff = matches.filter(({ stage }) => stage);
  const candidates = isInLeague || inPlayOff.length === 0 ? inLeague : inPlayOff;
  const unplayed = candidates.filter(({ status }) => status === "scheduled");
  const pool = unplayed.length > 0 && pick < 45 ? unplayed : candidates;
  return pool[pick % pool.length];
}

async function followSteps(steps) {
  const server = aServer();
  const desk = await server.anEditor();
  const league = await aFinishedLeague(server, desk);
  const stages = [aPlayOff({ rules: { legs: 2 }, pointsGap: GAP })];
  await league.savePlan({ league: { meetings: 1 }, stages });
  const competition = await server.read(`competitions/${league.id}`);

  async function readUndisputedBracket() {
    const bracket = await league.readBracket();
    const dispute = bracket.tasks.find(({ type }) => type === "dispute");
    if (!dispute) return bracket;
    await desk.call("newsroom.clearDisputedMatches", { competitionId: league.id, id: dispute.id });
    return readUndisputedBracket();
  }

  let matches = await league.readMatches();
  for (const next of steps) {
    const match = chooseMatch(matches, next);
    if (!next.score && match.status === "scheduled") continue;
    await send(desk, match.id, next.score ? aResult(...next.score) : { type: "takeBack" });

    const bracket = await readUndisputedBracket();
    matches = await league.readMatches();
    expect(storedTiesOf(bracket, matches)).toEqual(expectedTiesOf(competition, matches));
  }
  expect(await findDifferences(server.db)).toEqual([]);
}

test("results entered, corrected and taken back in any order give the bracket worked out from nothing", async () => {
  const steps = fc.noBias(fc.array(step, { minLength: 30, maxLength: 30 }));

  await fc.assert(fc.asyncProperty(steps, followSteps), SEEDED);
}, 120_000);
