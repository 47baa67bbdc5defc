import { ICalCalendar } from "ical-generator";
import { formatRound, scorelineOf, TIME_UNKNOWN } from "../../domain/match/matchLabels.js";
import { isCalledOff, isUnplayed } from "../../domain/match/resultEntry.js";
import { CATEGORY_LABELS } from "../../domain/teams/categories.js";
import { placeOf } from "../../domain/teams/ground.js";
import { DAY, HOUR, MINUTE, SECOND } from "../../domain/time.js";
import { readQuery } from "../../lib/documents.js";
import { readTeamOrHeir } from "./readTeam.js";

// Every subscribed calendar asks again several times a day, and each match listed is a read.
const PAST_LISTED = 60 * DAY;
const MAX_MATCHES = 100;
const HALF_TIME = 15 * MINUTE;

function whyNotPlayed(match) {
  if (isUnplayed(match) && isCalledOff(match)) return "Annullata";
  return match.status === "postponed" ? "Rinviata" : null;
}

// A calendar is hours behind, so it gives no score until the match is over.
function titleOf(match) {
  if (match.status === "finished") return scorelineOf(match);
  return `${match.homeTeam.name} – ${match.awayTeam.name}`;
}

function timesOf({ day, time, kickoff, competition }) {
  if (time === null) return { start: new Date(day), allDay: true };
  const length = competition.matchLength * MINUTE + HALF_TIME;
  return { start: new Date(kickoff), end: new Date(kickoff + length) };
}

function eventOf(match) {
  const place = placeOf(match);
  const reason = whyNotPlayed(match);
  const details = [match.competition.name, formatRound(match), !match.time && TIME_UNKNOWN];
  return {
    id: `${match.id}@tribunetta`,
    sequence: match.version,
    ...timesOf(match),
    status: reason ? "CANCELLED" : "CONFIRMED",
    summary: [reason, titleOf(match)].filter(Boolean).join(": "),
    description: details.filter(Boolean).join(" · "),
    location: place && [place.name, place.address].filter(Boolean).join(", "),
  };
}

/** A team's matches as iCalendar text, or null if there is no such team. Times are in UTC. */
export async function readCalendarFeed({ db, now }, teamId) {
  const team = await readTeamOrHeir(db, teamId);
  if (!team) return null;

  const matches = await readQuery(
    db
      .collection("matches")
      .where("teamIds", "array-contains", team.id)
      .where("kickoff", ">=", now() - PAST_LISTED)
      .orderBy("kickoff")
      .limit(MAX_MATCHES),
  );
  const calendar = new ICalCalendar({
    prodId: { company: "Tribunetta", product: "Calendario", language: "IT" },
    // The library escapes the texts of an event, but not this one.
    name: `${team.name} · ${CATEGORY_LABELS[team.category]}`.replace(/\s+/g, " "),
    ttl: HOUR / SECOND,
    events: matches.map(eventOf),
  });
  return calendar.toString();
}
