import { fullScoreOf } from "../match/deciders.js";
import { formatFullScore, formatScore, haveSameFullScore } from "../match/resultLabels.js";
import { scoresFor } from "./applyRow.js";
import { ask } from "./questions.js";

const NOT_YET = { value: "later", label: "Non lo so ancora" };
const MOST_GOALS = 5;

/** Some write the kicks alone, and some add them to the goals. `lead` is the first leg's. */
function readingsOf({ homeScore: home, awayScore: away }, lead) {
  return Array.from({ length: MOST_GOALS + 1 }, (_, goals) => {
    const score = { homeScore: goals + Math.max(0, -lead), awayScore: goals + Math.max(0, lead) };
    const rest = { homeScore: home - score.homeScore, awayScore: away - score.awayScore };
    const mayBeTotal =
      score.homeScore + score.awayScore > 0 &&
      Math.min(rest.homeScore, rest.awayScore) >= 0 &&
      rest.homeScore !== rest.awayScore;
    const kicks = [...(mayBeTotal ? [rest] : []), { homeScore: home, awayScore: away }];
    return kicks.map((shootOut) => ({ ...score, shootOut }));
  }).flat();
}

/**
 * A row whose result is only "5-6 dcr", with a `question` about the score before the kicks and, once
 * that is answered, the whole result. `lead` is what its home team brings from a first leg.
 */
export function withScoreAsked(row, { match, lead, answers }) {
  const readings = readingsOf(row.afterShootOut, lead);
  const isStored = (reading) =>
    haveSameFullScore(scoresFor({ ...row, ...reading }, match), fullScoreOf(match));
  const stored = match?.shootOut && readings.find(isStored);
  if (stored) return { ...row, ...stored };

  const { homeScore, awayScore } = row.afterShootOut;
  const winner = homeScore > awayScore ? row.home : row.away;
  const options = readings.map((reading, index) => {
    return { value: `score-${index}`, label: formatFullScore(reading) };
  });
  const verdict = lead === 0 ? `: passa ${winner} ai rigori` : "";
  const question = ask(
    {
      key: `score-${row.id}`,
      title: `${row.home} – ${row.away}: com'era finita prima dei rigori?`,
      detail: `Il foglio dice ${formatScore(row.afterShootOut)} d.c.r.${verdict}`,
      options: [...options, NOT_YET],
    },
    answers,
  );
  const chosen = readings[options.findIndex(({ value }) => value === question.answer)];
  return { ...row, ...chosen, question };
}
