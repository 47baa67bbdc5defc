import { identityOf } from "../../domain/notices/readings.js";
import { derivedId } from "../../lib/derivedId.js";
import { readHoldingAny } from "../../lib/documents.js";

// An acceptance remembers the answers to its doubts, so that a text pasted again does not ask them
// again. What is stored cannot tell that: another of a doubt's matches may have ended alike.

export const isKnown = ({ verdict }) => verdict === "known";

/** The fingerprint of an answer: that the `lines` of a `doubt` mean `choice`. Null with no doubt. */
export function answerIdOf({ lines, doubt }, choice) {
  return doubt ? derivedId(identityOf(lines), choice) : null;
}

/** The items, with those in the group "known" whose answer was given and is still stored. */
export async function withAnsweredAsKnown({ db }, items) {
  const storedAnswersOf = ({ group, options }) =>
    group === "doubt" ? options.filter(isKnown).map(({ answerId }) => answerId) : [];
  const query = db.collection("acceptances").select("answerIds");
  const acceptances = await readHoldingAny(query, "answerIds", items.flatMap(storedAnswersOf));
  const givenIds = new Set(acceptances.flatMap(({ answerIds }) => answerIds));

  return items.map((item) => {
    const wasAnswered = storedAnswersOf(item).some((id) => givenIds.has(id));
    return wasAnswered ? { ...item, group: "known" } : item;
  });
}
