import { capitalize, formatLongDay, partsOfDay } from "../../domain/dayLabels.js";
import { decidersOf } from "../../domain/match/deciders.js";
import {
  formatMatchday,
  formatRound,
  scorelineOf,
  statusLabelOf,
} from "../../domain/match/matchLabels.js";
import { isToBePlayed } from "../../domain/match/resultEntry.js";
import {
  aggregateNoteOf,
  formatDeciders,
  formatScore,
  verdictNoteOf,
} from "../../domain/match/resultLabels.js";
import { isLive } from "../../domain/match/status.js";
import { rowsOf, unpackTable } from "../../domain/standings/publicTable.js";
import { CATEGORY_LABELS } from "../../domain/teams/categories.js";
import { placeOf } from "../../domain/teams/ground.js";
import { COLUMN_LABELS } from "../../domain/writing/column.js";
import { dataOf, readQuery } from "../../lib/documents.js";
import { readTeamOrHeir } from "./readTeam.js";

// Each reader picks the fields that its page shows. None is a player's name or anything locked.

const MAX_LISTED_MATCHES = 128;

const WELCOME = {
  title: "Il calcio della tua regione",
  summary:
    "Risultati in diretta, classifiche, cronache e foto dei campionati dilettanti e giovanili.",
};

const joined = (parts) => parts.filter(Boolean).join(" · ");

async function read(db, collection, id) {
  return dataOf(await db.collection(collection).doc(id).get());
}

function figureOf(match) {
  const score = match.awarded ?? match;
  if (score.homeScore !== null) return formatScore(score);
  return (isToBePlayed(match) && match.time) || "–";
}

function lineOf(match, now) {
  const notes = [
    statusLabelOf(match, now),
    formatDeciders(decidersOf(match)),
    match.awarded?.bothLose && "Sconfitta per entrambe",
  ];
  const sides = { home: match.homeTeam.name, away: match.awayTeam.name };
  return { ...sides, figure: figureOf(match), status: joined(notes), isLive: isLive(match) };
}

async function readMatch({ db, now }, id) {
  const match = await read(db, "matches", id);
  if (!match) return null;

  const scoreboard = lineOf(match, now());
  const place = placeOf(match);
  const kicker = joined([match.competition.name, formatRound(match)]);
  const date = joined([capitalize(formatLongDay(match.day)), match.time]);
  const where = joined([place?.name, place?.address]);
  return {
    title: scorelineOf(match),
    kicker,
    description: joined([scoreboard.status, kicker, date]),
    scoreboard,
    notes: [verdictNoteOf(match), aggregateNoteOf(match), date, where].filter(Boolean),
    reloads: scoreboard.isLive,
  };
}

async function readMatchday({ db, now }, id, matchday) {
  const ofCompetition = db.collection("matches").where("competitionId", "==", id);
  const matches = await readQuery(
    ofCompetition.where("matchday", "==", matchday).limit(MAX_LISTED_MATCHES),
  );
  if (matches.length === 0) return null;

  function datedLineOf(match) {
    const line = lineOf(match, now());
    const { weekday, day, month } = partsOfDay(match.day);
    return { ...line, status: line.status || `${weekday} ${day} ${month}` };
  }

  const lines = matches.sort((first, second) => first.kickoff - second.kickoff).map(datedLineOf);
  return { title: matches[0].competition.name, kicker: formatRound(matches[0]), lines };
}

async function readTable({ db }, id) {
  const table = unpackTable(await read(db, "tables", id));
  if (!table) return null;

  const { name, season, teams, penalties } = table;
  const rows = rowsOf(table)
    .filter(({ position }) => position !== null)
    .map(({ teamId, position, points, played, gf, ga }) => {
      return { team: teams[teamId].name, position, points, played, goals: `${gf}:${ga}` };
    });
  return {
    title: name,
    kicker: `${rows.length > 0 ? "Classifica" : "Stagione"} ${season}`,
    rows,
    notes: penalties.map(({ teamId, points }) => `${teams[teamId].name}: −${points} di penalità`),
  };
}

function readCompetition(context, id, matchday) {
  return matchday ? readMatchday(context, id, Number(matchday) || 0) : readTable(context, id);
}

async function readTeam({ db }, id) {
  const team = await readTeamOrHeir(db, id);
  if (!team) return null;
  const summary = "Segui la squadra nell'app: orari, campi e risultati arrivano sul tuo telefono.";
  return { title: team.name, kicker: CATEGORY_LABELS[team.category], summary };
}

// Its own title is left out, since that often names a player.
async function readColumn({ db }, id) {
  const column = await read(db, "columns", id);
  if (!column) return null;
  const { kind, category, matchday } = column;
  const kicker = joined([CATEGORY_LABELS[category], matchday && formatMatchday(matchday)]);
  return { title: COLUMN_LABELS[kind], kicker, summary: "Leggi la rubrica nell'app: è gratis." };
}

const READERS = new Map([
  ["partita", readMatch],
  ["competizione", readCompetition],
  ["squadra", readTeam],
  ["calendario", readTeam],
  ["rubrica", readColumn],
]);

/** What the page of a link shows, or null if its subject is gone. Other links only present the app. */
export async function readContent(context, [folder, ...ids]) {
  const reader = READERS.get(folder);
  return reader && ids.length > 0 ? reader(context, ...ids) : WELCOME;
}
