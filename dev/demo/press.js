import { MAX_COLUMN_PLAYERS } from "../../functions/domain/writing/column.js";
import { HOUR, MINUTE, seasonOf } from "../../functions/domain/time.js";
import { localCaller } from "../localCaller.js";
import { readStandings } from "../readStandings.js";
import { createRandom } from "./random.js";
import { writeGem, writeTop } from "./writing/writeColumns.js";
import { writeRatingComment } from "./writing/writeRatingComment.js";
import { writeReport } from "./writing/writeReport.js";
import { writeTeamAnalysis } from "./writing/writeTeamAnalysis.js";

const GEM_CATEGORIES = ["u19", "u17", "u16", "u15"];

const withId = (items, id) => items.find((item) => item.id === id);

/** Publishes as the editor's form does, with the server's clock set back to `at`. */
function publish({ context }, editor, action, { id, fields, at }) {
  const now = () => Math.min(at, context.now() - 10 * MINUTE);
  const call = localCaller({ ...context, now }, { uid: editor.id, token: { role: "editor" } });
  return call(action, { id, version: 0, formId: "demo", fields });
}

/** A competition's `matches` and `standings`, and the last two `matchdays` that are complete. */
async function readLeague({ context, region }, competition) {
  const matches = region.matches.filter(({ match }) => match.competitionId === competition.id);
  const { matchday } = matches.find(({ match }) => match.status !== "finished").match;
  const standings = await readStandings(context.db, competition.id);
  return { competition, matches, standings, matchdays: [matchday - 2, matchday - 1] };
}

function kickoffOf({ matches }, matchday) {
  return matches.find(({ match }) => match.matchday === matchday).match.kickoff;
}

function addRatingComments({ users }, { match, record }) {
  const comments = Object.entries(record.ratings).map(([playerId, rating], turn) => [
    playerId,
    writeRatingComment(rating, turn),
  ]);
  const input = { matchId: match.id, ratings: {}, comments: Object.fromEntries(comments) };
  return users.desk.call("reports.saveRatings", input);
}

async function addReports(demo, { matches, matchdays }, random) {
  const latest = matches.filter(
    ({ match }) => match.status === "finished" && match.matchday >= matchdays[0],
  );
  for (const state of latest) {
    const { id, kickoff } = state.match;
    const report = { id, fields: writeReport(state, random), at: kickoff + 3 * HOUR };
    await publish(demo, demo.users.desk, "reports.publishReport", report);
    await addRatingComments(demo, state);
  }
}

async function addTeamAnalyses(demo, { standings }) {
  for (const row of standings.table) {
    const team = withId(demo.region.teams, row.teamId);
    const scorer = standings.scorers.find(({ teamId }) => teamId === team.id);
    const analysis = {
      id: team.id,
      fields: writeTeamAnalysis({ team, row, scorer }),
      at: demo.context.now(),
    };
    await publish(demo, demo.users.desk, "reports.publishAnalysis", analysis);
  }
}

async function addTops(demo, league, random) {
  const { id: competitionId, category, season } = league.competition;
  for (const matchday of league.matchdays) {
    const filing = { competitionId, category, season, matchday };
    const suggested = await demo.users.desk.call("columns.suggestPlayers", filing);
    if (suggested.length < MAX_COLUMN_PLAYERS) continue;

    await publish(demo, demo.users.desk, "columns.publish", {
      id: `top-${competitionId}-${matchday}`,
      fields: { ...filing, ...writeTop(suggested.slice(0, MAX_COLUMN_PLAYERS), random) },
      at: kickoffOf(league, matchday) + 24 * HOUR,
    });
  }
}

async function addGem(demo, league) {
  const { competition, standings, matchdays } = league;
  const { id: competitionId, category, season } = competition;
  const [scorer] = standings.scorers;
  const player = withId(demo.region.players, scorer.playerId);
  const team = withId(demo.region.teams, scorer.teamId);
  const index = GEM_CATEGORIES.indexOf(category);

  await publish(demo, demo.users.reporter, "columns.publish", {
    id: `gem-${competitionId}`,
    fields: {
      competitionId,
      category,
      season,
      ...writeGem({ player, team, scorer, competition }, index),
    },
    at: kickoffOf(league, matchdays.at(-1)) + (index + 1) * 24 * HOUR,
  });
}

export async function addDemoPress(demo) {
  const season = seasonOf(demo.context.now());
  const competitions = demo.region.competitions.filter(
    (competition) => competition.season === season,
  );

  async function cover(competition, index) {
    const league = await readLeague(demo, competition);
    const random = createRandom(1921 * (index + 7));
    await addTops(demo, league, random);
    if (competition.liveCovered) await addReports(demo, league, random);
    if (competition.category === "eccellenza") await addTeamAnalyses(demo, league);
    if (GEM_CATEGORIES.includes(competition.category)) await addGem(demo, league);
  }
  await Promise.all(competitions.map(cover));
}
