import { SIDES } from "../../domain/match/sides.js";
import { isAboutWhichMatch } from "../../domain/notices/readings.js";
import { namedGoalsIn, placeScorers } from "../../domain/notices/scorers.js";
import { commandsFor, standingOf, verdictOf } from "../../domain/notices/verdict.js";
import { publicNameOf } from "../../domain/players/player.js";
import { tidyPlaceName } from "../../domain/spreadsheets/nameCells.js";
import { derivedId } from "../../lib/derivedId.js";
import { readQuery } from "../../lib/documents.js";
import { answerIdOf, isKnown } from "./answers.js";
import { readRosters } from "./rosters.js";

/** The same fact gives a proposal the same commands, so that it is never proposed twice. */
export function proposedIdOf(matchId, command) {
  return derivedId(matchId, command);
}

function teamIdsWithScorers(readings) {
  return readings
    .flatMap(({ facts }) => facts)
    .filter(({ scorersText }) => namedGoalsIn(scorersText).length > 0)
    .flatMap(({ fixture }) => [fixture.home.id, fixture.away.id]);
}

async function readProposedIds({ db }, editorId) {
  const sent = db.collection("proposals").where("senderId", "==", editorId);
  const pending = await readQuery(sent.where("status", "==", "pending").select("commands"));
  return new Set(pending.flatMap(({ commands }) => commands.map(({ id }) => id)));
}

function resultFields(read, rosters) {
  const { fixture, homeScore, awayScore, day = null, extraTime = false } = read;
  const [home, away] = SIDES.map((side) => rosters.get(fixture[side].id) ?? []);
  const { scorers, unknownNames } = placeScorers(read, { home, away });
  const goals = [...scorers.home, ...scorers.away];
  const idsOf = (side) => scorers[side].map(({ type, player }) => ({ type, playerId: player.id }));
  const scorerIds = goals.length > 0 ? { home: idsOf("home"), away: idsOf("away") } : null;
  return {
    fact: { kind: "result", homeScore, awayScore, day, extraTime, scorers: scorerIds },
    scorers: goals.map(({ type, player }) => ({ type, name: publicNameOf(player) })),
    unknownNames,
  };
}

function factFields(read, rosters) {
  const { kind, fixture, day, time, venue, wasPostponed = false } = read;
  if (kind === "result") return resultFields(read, rosters);
  if (kind === "postponed") return { fact: { kind } };
  if (kind === "unknown") return { fact: null };
  const tidyVenue = venue ? tidyPlaceName(venue) : null;
  return { fact: { kind, day: day ?? fixture.day, time, venue: tidyVenue, wasPostponed } };
}

/** One thing that some lines may mean, with its match as it is stored. */
function optionOf(read, { editorId, rosters, proposedIds }) {
  const { fixture, spelling = null } = read;
  const { id, homeTeamId, awayTeamId, day, time, place, ownerId, competition } = fixture;
  const { fact, ...names } = factFields(read, rosters);
  const isProposed = (command) => proposedIds.has(proposedIdOf(id, command));
  const commands = fact && ownerId !== editorId ? commandsFor(fact, fixture) : [];
  const wasProposed = commands.length > 0 && commands.every(isProposed);
  const verdict = fact ? verdictOf(fact, fixture) : "byHand";
  const match = {
    id,
    homeTeamId,
    awayTeamId,
    day,
    time,
    place,
    ownerId,
    homeName: fixture.home.name,
    awayName: fixture.away.name,
    competitionName: competition.name,
    competitionOwnerId: competition.ownerId,
    standing: wasProposed ? "proposta in attesa" : standingOf(fixture),
  };
  return { fact, ...names, spelling, match, verdict: wasProposed ? "known" : verdict };
}

/** An option among the matches that were offered, told alike before and after it is stored. */
function choiceOf({ match, fact }, facts) {
  const offeredIds = facts.map(({ fixture }) => fixture.id).sort();
  return [offeredIds, match.id, { ...fact, day: fact?.day ?? match.day }];
}

function groupOf(doubt, options, editorId) {
  const isAllStored = options.length > 0 && options.every(isKnown);
  if (isAllStored && (!doubt || isAboutWhichMatch(doubt))) return "known";
  if (doubt) return "doubt";

  const [{ verdict, match, fact }] = options;
  if (verdict !== "new") return "different";
  if (match.ownerId !== editorId) return "colleague";
  return fact.kind === "result" ? "result" : "change";
}

/** The inbox's rows: each reading with its `group`, its `lines`, its `doubt` and its `options`. */
export async function itemsOf(context, readings, editorId) {
  const [rosters, proposedIds] = await Promise.all([
    readRosters(context, teamIdsWithScorers(readings), editorId),
    readProposedIds(context, editorId),
  ]);
  return readings.map((reading, index) => {
    const { lines, doubt, facts } = reading;
    const options = facts.map((fact) => {
      const option = optionOf(fact, { editorId, rosters, proposedIds });
      return { ...option, answerId: answerIdOf(reading, choiceOf(option, facts)) };
    });
    const texts = [...new Set(lines.map(({ text }) => text))];
    return {
      id: `item-${index}`,
      group: groupOf(doubt, options, editorId),
      lines: texts,
      doubt,
      options,
    };
  });
}
