import { isPlayerGoal } from "../../functions/domain/match/events.js";
import { DAY, inItaly } from "../../functions/domain/time.js";
import { acceptInInbox, send } from "../newsroomCalls.js";
import { RESULT_COMES_AFTER } from "./playMatch.js";

const dateOf = (instant) => inItaly(instant).toFormat("dd/MM/yyyy");
const teamsOf = ({ homeTeam, awayTeam }) => `${homeTeam.name} - ${awayTeam.name}`;

/** The first competition that `isWanted`, with the matches of its `last` and its `next` matchday. */
function findLeague(region, isWanted) {
  const competition = region.competitions.find(isWanted);
  const states = region.matches.filter(({ match }) => match.competitionId === competition.id);
  const { matchday } = states.findLast(({ match }) => match.status === "finished").match;
  const matchesOf = (number) => states.filter(({ match }) => match.matchday === number);
  return { competition, last: matchesOf(matchday), next: matchesOf(matchday + 1) };
}

function chatMatchesOf(region) {
  return findLeague(region, ({ level }) => level === "provincial").last;
}

function messageOf(match, text) {
  const sentAt = inItaly(match.kickoff + RESULT_COMES_AFTER).toFormat("dd/MM/yyyy, HH:mm");
  return `[${sentAt}] Gino: ${text}`;
}

function resultMessageOf({ match, record }) {
  const { competition, homeTeam, awayTeam, homeScore, awayScore } = match;
  const result = `${homeTeam.shortName} - ${awayTeam.shortName} ${homeScore} a ${awayScore}`;
  const names = record.events.filter(isPlayerGoal).map((goal) => record.people[goal.playerId].name);
  const scorers = names.length > 0 ? `\nreti: ${names.join(", ")}` : "";
  return messageOf(match, `${competition.category} ${result}${scorers}`);
}

/** The provincial league's last results, of which the desk has accepted only the first. */
export function sampleChatOf(region) {
  const states = chatMatchesOf(region);
  const greeting = messageOf(states[0].match, "Buona domenica a tutti!");
  return [greeting, ...states.map(resultMessageOf)].join("\n");
}

/** The Under 19's last results, of which one differs from ours, with a moved match and a ban. */
export function sampleComunicatoOf(region) {
  const { competition, last, next } = findLeague(region, ({ category }) => category === "u19");
  const [{ match, record }, ...others] = last;
  const results = [{ ...match, homeScore: match.homeScore + 1 }, ...others.map((one) => one.match)];
  const moved = next[0].match;
  const banned = region.players.find(({ id }) => id === record.lineups.away.players[4].playerId);

  const lines = [
    competition.name,
    `Risultati ufficiali gare del ${dateOf(match.kickoff)}`,
    ...results.map((result) => `${teamsOf(result)}  ${result.homeScore} - ${result.awayScore}`),
    "",
    "Variazioni al programma gare",
    competition.name,
    `${teamsOf(moved)}  ${dateOf(moved.kickoff + DAY)} 18:00`,
    "",
    "Giudice sportivo",
    competition.name,
    `Gare del ${dateOf(match.kickoff)}`,
    "Squalifica per due gare",
    `${banned.lastName} ${banned.firstName} (${match.awayTeam.name})`,
  ];
  return lines.join("\n").toUpperCase();
}

/** Takes back the results that the sample chat brings, and accepts its first one in the inbox. */
export async function addDemoInbox({ region, users: { desk } }) {
  const states = chatMatchesOf(region);
  for (const { match } of states) await send(desk, match.id, { type: "takeBack" });
  await acceptInInbox(desk, resultMessageOf(states[0]));
}
