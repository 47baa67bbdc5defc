import { nextVersion } from "../versioning.js";

// A report, a team's analysis and a column are each stored as a draft: `fields` is the text that
// the owner works on, and `published` is the copy that readers are given, or null.

/** The draft after a form has saved it. `stored` is null for a new one. */
export function savedDraft(stored, { fields, ...form }, now) {
  return { published: null, ...stored, fields, savedAt: now, ...nextVersion(stored, form) };
}

/** Whether `other` has the same value for each of `fields`. */
export function isSameText(fields, other) {
  const isSame = (name) => JSON.stringify(fields[name]) === JSON.stringify(other[name]);
  return Object.keys(fields).every(isSame);
}

/** "draft", "published", or "changed" when readers still see an earlier text. */
export function draftStatusOf({ fields, published }) {
  if (!published) return "draft";
  return isSameText(fields, published) ? "published" : "changed";
}

/** A correction keeps the byline and the date, and notes when it was made. */
export function publishedDraft(draft, authorName, now) {
  if (draftStatusOf(draft) === "published") return draft;

  const imprint = draft.published
    ? { ...draft.published, correctedAt: now }
    : { authorName, publishedAt: now, correctedAt: null };
  return { ...draft, published: { ...imprint, ...draft.fields } };
}

export function withdrawnDraft(draft) {
  return { ...draft, published: null };
}

/** What a draft's form is opened on. */
export function draftForOwner(draft) {
  const { version, formId, fields, savedAt } = draft;
  return { version, formId, fields, savedAt, status: draftStatusOf(draft) };
}
