import { groupBy, groupsOf } from "../groupBy.js";

/** The notes of one match as one: what it was before the first, and what it is after the last. */
function joinNotes(notes) {
  const inOrder = notes.toSorted((first, second) => first.revision - second.revision);
  const earliest = (part) => inOrder.map(({ move }) => move[part]).find(Boolean) ?? null;
  return { ...inOrder.at(-1), move: { when: earliest("when"), place: earliest("place") } };
}

/**
 * Shares the `moveNotes` of one batch of changes among alerts, so that each topic is in exactly one.
 * Gives each alert's `{ topics, notes }`, with one note a match, the soonest first.
 */
export function groupMoves(allNotes) {
  const notes = groupsOf(allNotes, ({ matchId }) => matchId)
    .map(joinNotes)
    .sort((first, second) => first.kickoff - second.kickoff);
  const mentions = notes.flatMap((note) => note.topics.map((topic) => ({ topic, note })));
  const audiences = [...groupBy(mentions, ({ topic }) => topic)].map(([topic, ofTopic]) => {
    return { topic, notes: ofTopic.map(({ note }) => note) };
  });

  const matchIdsOf = (audience) => audience.notes.map(({ matchId }) => matchId).join();
  return groupsOf(audiences, matchIdsOf).map((alike) => {
    return { topics: alike.map(({ topic }) => topic), notes: alike[0].notes };
  });
}
