function remove(snapshot, { batch }) {
  batch.delete(snapshot.ref);
}

export default {
  format: 8,
  title: "the calendar, live matches and tables get smaller documents",
  steps: [
    { collection: "calendarWeeks", change: remove },
    { collection: "standings", change: remove },
  ],
};
