import { derivedId } from "../../lib/derivedId.js";
import { readHoldingAny } from "../../lib/documents.js";

// An acceptance remembers the answers to its doubts, so that a chat pasted again does not ask them
// again. The stored result cannot tell that: another of a doubt's matches may have ended alike.

const isKnown = ({ verdict }) => verdict === "known";

/** Gives each option of a doubt an `answerId`, which holds nothing of the text but its length in lines. */
export function withAnswerIds(options, lineCount) {
  const meanings = options.map(({ match, fact }) => [match.id, fact]);
  return options.map((option, index) => {
    return { ...option, answerId: derivedId(meanings, lineCount, index) };
  });
}

/** A Set of the answers that an editor has given to some items, and that still stand. */
export async function readAnswerIds({ db }, items) {
  const doubts = items.filter(({ doubt }) => doubt);
  const knownIds = doubts
    .flatMap(({ options }) => options.filter(isKnown))
    .map(({ answerId }) => answerId);
  const query = db.collection("acceptances").select("answerIds");
  const acceptances = await readHoldingAny(query, "answerIds", knownIds);
  const givenIds = new Set(acceptances.flatMap(({ answerIds }) => answerIds));
  return new Set(knownIds.filter((id) => givenIds.has(id)));
}

/** Whether an item leaves nothing to ask: it was answered, or all that it may mean is stored. */
export function isSettled(options, answerIds) {
  const wasAnswered = options.some(({ answerId }) => answerIds.has(answerId));
  return wasAnswered || (options.length > 0 && options.every(isKnown));
}
