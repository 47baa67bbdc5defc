import { invalidInput } from "../refusal.js";
import { isBlank } from "./cells.js";

// Passing over a column of results would import played matches as still to be played.
function requireNothingLost({ name, cells }, { fields }, layout) {
  for (const { heading, readFrom, isLike } of layout.lookalikes) {
    const isAlreadyRead = readFrom.some((field) => fields.includes(field));
    if (!isAlreadyRead && cells.filter(isLike).length >= cells.length / 2) {
      throw invalidInput(
        `Non conosco la colonna «${name}»: se è «${heading}» chiamala così, altrimenti toglila.`,
      );
    }
  }
}

/** Names the filled columns that are not read. One that looks like a missing column is refused. */
export function skipUnknownColumns(lines, header, layout) {
  const unknown = [...header.fields.keys()]
    .filter((index) => !header.fields[index])
    .map((index) => ({
      name: header.headings[index] || `${index + 1}ª, senza nome`,
      cells: lines.map(({ cells }) => cells[index] ?? "").filter((cell) => !isBlank(cell)),
    }))
    .filter(({ cells }) => cells.length > 0);

  for (const column of unknown) requireNothingLost(column, header, layout);
  return unknown.map(({ name }) => name);
}
