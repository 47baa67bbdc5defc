import { decideTie, USUAL_EXTRA_PERIOD } from "../../functions/domain/match/tie.js";
import { usualStageOf } from "../../functions/domain/stages/usualStages.js";
import { addDays, dayOf, seasonStartingIn } from "../../functions/domain/time.js";
import { readQuery } from "../../functions/lib/documents.js";
import { addStages, send } from "../newsroomCalls.js";
import { forwardsOf } from "./findInRegion.js";
import { firstYearOfSeasonAt } from "./kickoffs.js";

// In the order of play: three matchdays of four groups, the quarter-finals, and two first legs.
const CUP_SCORES = "2-0 1-1 0-1 3-2 1-1 2-0 2-1 0-0 0-1 1-2 1-1 2-0 2-1 1-1 0-2 3-0 2-1 0-0";
const PLAY_OFF_SCORES = "1-1 0-1 2-0 1-2 3-1";

const at = (day) => [{ day, time: "14:30" }];

function cupPlanOf(teamIds, dayIn) {
  const team = (index) => ({ type: "team", teamId: teamIds[index] });
  const winnerOf = ({ id }) => ({ type: "winner", tieId: id });
  const aRound = (id, name, dates, pairs) => ({
    id,
    name,
    dates,
    rules: { legs: dates.length, extraPeriodLength: USUAL_EXTRA_PERIOD, ifLevel: "shootOut" },
    ties: pairs.map((sides, index) => ({ id: `${id}-${index}`, sides })),
  });

  const groups = [..."ABCD"].map((letter, index) => {
    const sides = [4, 8, 12].map((first) => team(first + index));
    return { id: `group-${letter}`, name: `Girone ${letter}`, sides };
  });
  const seededPairs = groups.map(({ id }, index) => [
    team(index),
    { type: "place", place: 1, groupId: id },
  ]);
  const quarters = aRound("quarters", "Quarti di finale", at(dayIn(-25)), seededPairs);
  const winners = quarters.ties.map(winnerOf);
  const semiDates = [-11, 10].map(dayIn).flatMap(at);
  const semis = aRound("semis", "Semifinali", semiDates, [winners.slice(0, 2), winners.slice(2)]);
  const final = aRound("final", "Finale", at(dayIn(31)), [semis.ties.map(winnerOf)]);

  const dates = [-67, -53, -39].map(dayIn).flatMap(at);
  return {
    stages: [
      { id: "groups", name: "Triangolari", kind: "groups", dates, groups },
      { id: "finals", name: "Fase finale", kind: "knockOut", rounds: [quarters, semis, final] },
    ],
  };
}

function leaguePlanOf(league, days) {
  const rules = { legs: 1, extraPeriodLength: USUAL_EXTRA_PERIOD, ifLevel: "betterPlaced" };
  const [dates, finalDates] = days.map(at);
  const settings = { rules, pointsGap: 10, dates, finalDates };
  return {
    stages: ["playoff", "playout"].map((zone) =>
      usualStageOf(zone, league, { id: zone, ...settings }),
    ),
  };
}

function resultOf(match, score, region) {
  const [homeScore, awayScore] = score.split("-").map(Number);
  const goalsOf = (teamId, count) =>
    forwardsOf(region, teamId)
      .slice(0, count)
      .map(({ id }) => ({ playerId: id }));
  const scorers = {
    home: goalsOf(match.homeTeamId, homeScore),
    away: goalsOf(match.awayTeamId, awayScore),
  };
  const result = { type: "recordResult", homeScore, awayScore, scorers };

  const needs = () => decideTie({ ...match, ...result })?.needs;
  if (needs() === "extraTime") result.extraTime = true;
  if (needs() === "shootOut") result.shootOut = { homeScore: 3, awayScore: 4 };
  return result;
}

/** Enters the `scores` a matchday at a time, since each result may make a later match. */
async function playMatchdays({ context, region, users }, competitionId, matchdays, scores) {
  const matches = context.db.collection("matches").where("competitionId", "==", competitionId);
  const contestIdOf = ({ tie, stage }) => (tie ?? stage.group).id;
  const scoresLeft = scores.split(" ");

  for (const matchday of matchdays) {
    const due = await readQuery(matches.where("matchday", "==", matchday));
    due.sort((first, second) => contestIdOf(first).localeCompare(contestIdOf(second)));
    for (const match of due) {
      await send(users.desk, match.id, resultOf(match, scoresLeft.shift(), region));
    }
  }
}

async function addPlayOffs(demo, year) {
  const { region, users } = demo;
  const [current, last] = region.competitions.filter(({ seriesId }) => seriesId === "eccellenza");
  await addStages(users.desk, current.id, leaguePlanOf(current, [null, null]));
  await addStages(users.desk, last.id, leaguePlanOf(last, [`${year}-05-03`, `${year}-05-10`]));
  await playMatchdays(demo, last.id, [101, 201, 103], PLAY_OFF_SCORES);
}

async function addCup(demo, year) {
  const { context, region, users } = demo;
  const id = `coppa-${year}`;
  const seniors = region.teams.filter(({ category }) => !category.startsWith("u"));
  const teamIds = seniors.slice(0, 16).map((team) => team.id);
  const fields = {
    name: "Coppa Italia Dilettanti",
    formula: "cup",
    category: "eccellenza",
    season: seasonStartingIn(year),
    liveCovered: true,
    teamIds,
  };
  // In summer the earlier rounds close up on the season's first day.
  const dayIn = (days) => [addDays(dayOf(context.now()), days), `${year}-07-01`].sort()[1];

  await users.desk.call("newsroom.saveCompetition", { id, version: 0, formId: id, fields });
  await addStages(users.desk, id, cupPlanOf(teamIds, dayIn));
  await playMatchdays(demo, id, [101, 102, 103, 201, 203], CUP_SCORES);
}

/** A cup between the legs of its semi-finals, and the top league's play-offs: last season's are played. */
export async function addDemoStages(demo) {
  const year = firstYearOfSeasonAt(demo.context.now());
  await addPlayOffs(demo, year);
  await addCup(demo, year);
}
