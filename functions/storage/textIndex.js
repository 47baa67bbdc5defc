import { isDeepStrictEqual } from "node:util";
import { performancesOf } from "../domain/match/rating.js";
import { termOfListed, termsOfText } from "../domain/writing/textTerms.js";
import { readHoldingAny } from "../lib/documents.js";

// The index finds the free text that names a hidden player. It holds the words of drafts and of
// paid content, so only the server reads it. A text is known by its kind and its subject's id.

function entryRef(db, kind, subjectId) {
  return db.collection("textIndex").doc(`${kind}-${subjectId}`);
}

/** Call it in the commit that stores the `texts`. It replaces what was indexed before. */
export function indexText({ db, writer }, kind, subjectId, { texts, playerIds = [] }) {
  const terms = [...texts.filter(Boolean).flatMap(termsOfText), ...playerIds.map(termOfListed)];
  writer.set(entryRef(db, kind, subjectId), { kind, subjectId, terms: [...new Set(terms)] });
}

/** Indexes both what its owner is working on and what readers are given. */
export function indexDraft(store, kind, subjectId, { fields, published }) {
  const versions = [fields, published].filter(Boolean);
  indexText(store, kind, subjectId, {
    texts: versions.flatMap(({ title, body, analysis }) => [title, body, analysis]),
    playerIds: versions.flatMap(({ playerIds = [] }) => playerIds),
  });
}

export function unindexText({ db, writer }, kind, subjectId) {
  writer.delete(entryRef(db, kind, subjectId));
}

function ratingCommentsIn(state) {
  if (!state?.record.ratingComments) return [];
  return performancesOf(state)
    .map(({ comment }) => comment)
    .filter(Boolean);
}

/** Keeps the index in step with a change of a match. Null is one that does not exist. */
export function indexMatchTexts(store, { before, after }) {
  const { match, record } = after ?? before;
  if (!after && record.commentaries) unindexText(store, "commentary", match.id);

  const texts = ratingCommentsIn(after);
  if (isDeepStrictEqual(texts, ratingCommentsIn(before))) return;
  if (texts.length > 0) indexText(store, "ratings", match.id, { texts });
  else unindexText(store, "ratings", match.id);
}

/** The `{ id, kind, subjectId }` of each text that has any of the terms. */
export function findTexts(db, terms) {
  return readHoldingAny(db.collection("textIndex").select("kind", "subjectId"), "terms", terms);
}
