import { groupsOf } from "../groupBy.js";

// A reading is what some lines say: `{ lines, facts, doubt }`. A sure one has no doubt and one
// fact. A doubtful one has a fact for each thing that it may mean. A fact has its `fixture` and a
// `kind`: "result", "postponed", "change", or "unknown" when only the match can be told.

export const DOUBTS = {
  manyMatches: "Più di una partita ha queste squadre.",
  noMatch: "Nessuna partita di questi giorni ha queste squadre.",
  unclearName: "Una squadra non è scritta come la conosciamo.",
  reversed: "In calendario casa e trasferta sono invertite.",
  otherDay: "In calendario la partita ha un'altra data o un'altra giornata.",
  otherCompetition: "Queste squadre si incontrano in un'altra competizione.",
  otherBirthYear: "L'anno nel messaggio potrebbe indicare un'altra categoria.",
  otherLeague: "Le altre partite di questo girone non sono nel nostro calendario.",
  unclearScore: "Il punteggio si può leggere in più modi.",
  maybeNotFinal: "Potrebbe non essere il risultato finale.",
  beforeKickoff: "Il messaggio è stato scritto prima dell'ora d'inizio in calendario.",
  maybePostponed: "Non è chiaro se la partita è rinviata.",
  shootOut: "È finita ai rigori: serve anche il risultato prima dei rigori.",
  noScore: "Non c'è un risultato da salvare così com'è.",
  unclearKickoff: "Non è chiaro quale sia la nuova data o la nuova ora.",
  contradiction: "Il testo dice cose diverse sulla stessa partita.",
};

const ABOUT_WHICH_MATCH = [
  DOUBTS.manyMatches,
  DOUBTS.unclearName,
  DOUBTS.reversed,
  DOUBTS.otherDay,
  DOUBTS.otherCompetition,
  DOUBTS.otherBirthYear,
];

const MAX_MATCHES = 8;
// A score can often be read both ways.
const MAX_FACTS = 2 * MAX_MATCHES;

/** Whether a doubt is only about which match is meant, and not about what happened in it. */
export function isAboutWhichMatch(doubt) {
  return ABOUT_WHICH_MATCH.includes(doubt);
}

/** What tells some lines from any others. The same words sent at another time are other news. */
export function identityOf(lines) {
  return [...new Set(lines.map(({ text, minutes }) => `${minutes ?? ""} ${text}`))].join("\n");
}

export function sure(fact) {
  return { facts: [fact], doubt: null };
}

export function doubtful(doubt, facts) {
  const byMatch = groupsOf(facts, ({ fixture }) => fixture.id).slice(0, MAX_MATCHES);
  return { facts: byMatch.flat().slice(0, MAX_FACTS), doubt };
}

/**
 * Puts what a line `says`, its `{ statements, doubt }`, on the match that it is `about`: the
 * `{ candidates, doubt }` that its clubs gave.
 */
export function readingOf(says, about) {
  const facts = about.candidates.flatMap((candidate) =>
    says.statements.map((statement) => ({ ...statement, ...candidate })),
  );
  const doubt = says.doubt ?? about.doubt ?? (facts.length > 1 && DOUBTS.manyMatches);
  if (facts.length === 0) return doubtful(DOUBTS.noMatch, []);
  return doubt ? doubtful(doubt, facts) : sure(facts[0]);
}

export function among(fixtures, doubt) {
  return { candidates: fixtures.map((fixture) => ({ fixture })), doubt };
}

export function saysNothingSure(doubt) {
  return { statements: [{ kind: "unknown" }], doubt };
}

export function resultOf(homeScore, awayScore) {
  return { kind: "result", homeScore: Number(homeScore), awayScore: Number(awayScore) };
}
