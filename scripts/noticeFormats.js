import { SCORERS_LABEL } from "../functions/domain/notices/messageText.js";
import { namedGoalsIn } from "../functions/domain/notices/scorers.js";

/** The competitions of a FIXTURES.json as `readNotice` takes them. A team's name is its id. */
export function competitionsFrom(listed) {
  return listed.map(({ matches, ...competition }) => {
    const names = matches.flatMap(({ home, away }) => [home, away]);
    return {
      ...competition,
      teams: Object.fromEntries(names.map((name) => [name, { name }])),
      fixtures: matches.map(({ date, home, away, ...match }) => {
        return { status: "scheduled", ...match, day: date, homeTeamId: home, awayTeamId: away };
      }),
    };
  });
}

function proposalOf({ doubt, facts, lines }) {
  if (doubt) {
    const candidates = [...new Set(facts.map(({ fixture }) => fixture.id))];
    const text = lines.map((line) => line.text).join("\n");
    return { kind: "doubt", text, candidates, reason: doubt };
  }
  const [{ kind, fixture, day, time, venue, homeScore, awayScore, extraTime, scorersText }] = facts;
  const match = fixture.id;
  if (kind === "postponed") return { kind, match };
  if (kind === "change") {
    return { kind, match, date: day ?? fixture.day, time: time ?? fixture.time, venue };
  }
  const scorers = SCORERS_LABEL.test(scorersText) ? namedGoalsIn(scorersText) : undefined;
  return { kind, match, homeScore, awayScore, date: day, extraTime, scorers };
}

function sanctionProposalOf({ doubt, sanction, candidates, lines }) {
  if (doubt) {
    const text = [...new Set(lines.map((line) => line.text))].join("\n");
    const teams = candidates.map(({ team, competition }) => `${team.name}, ${competition.name}`);
    return { kind: "doubt", text, candidates: [], teams, reason: doubt };
  }
  const [{ team, competition }] = candidates;
  const { name: person, role, matches, until, yellowCount } = sanction;
  const terms = { matches, until, isWarning: sanction.kind === "warning", yellowCount };
  const stated = Object.fromEntries(Object.entries(terms).filter(([, value]) => value));
  return {
    kind: "sanction",
    competition: competition.name,
    team: team.name,
    person,
    role,
    ...stated,
  };
}

/** What `readNotice` gives, as the command line prints it. */
export function proposalsOf({ readings, sanctions }) {
  return [...readings.map(proposalOf), ...sanctions.map(sanctionProposalOf)];
}
