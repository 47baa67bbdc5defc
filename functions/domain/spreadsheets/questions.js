/** The answer for a column that is not to be read. */
export const IGNORED = "ignored";

/** The answer with which the editor has a protected row saved all the same. */
export const INSIST = "insist";

export function insistKeyOf({ id }) {
  return `row-${id}`;
}

export function insistsOn(row, answers) {
  return answers[insistKeyOf(row)] === INSIST;
}

/** A question with its `answer`: the editor's if it is among the options, else the proposal or null. */
export function ask({ proposal = null, ...question }, answers) {
  const given = question.options.find(({ value }) => value === answers[question.key]);
  return { ...question, proposal, answer: given?.value ?? proposal };
}

export function isUnanswered({ answer }) {
  return answer === null;
}
