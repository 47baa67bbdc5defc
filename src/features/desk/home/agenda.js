export const AGENDA_TITLES = {
  today: "Oggi",
  overdue: "Risultati mancanti",
  upcoming: "Prossime partite",
};

function sectionOf(match, day) {
  if (match.day === day) return "today";
  if (match.day > day) return "upcoming";
  return ["finished", "postponed"].includes(match.status) ? null : "overdue";
}

/**
 * The agenda's rows: `{ id, title }`, `{ id, match }`, and `{ id, moreOf }` where a section has
 * more to read. `lists` holds a `{ data, hasNextPage, dataUpdatedAt }` for each section. They may
 * have been read on an earlier day, so a match goes where it belongs on this one.
 */
export function agendaRowsOf(lists, day) {
  const oldestFirst = Object.values(lists).sort(
    (first, second) => first.dataUpdatedAt - second.dataUpdatedAt,
  );
  const copies = oldestFirst.flatMap(({ data = [] }) => data);
  const matches = [...new Map(copies.map((match) => [match.id, match])).values()];

  return Object.entries(AGENDA_TITLES).flatMap(([section, title]) => {
    const direction = section === "overdue" ? -1 : 1;
    const rows = matches
      .filter((match) => sectionOf(match, day) === section)
      .sort((first, second) => direction * (first.kickoff - second.kickoff))
      .map((match) => ({ id: match.id, match }));
    if (lists[section].hasNextPage) rows.push({ id: `more ${section}`, moreOf: section });
    return rows.length === 0 ? [] : [{ id: `title ${section}`, title }, ...rows];
  });
}
