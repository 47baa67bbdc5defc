import { calendarLayout } from "./calendarLayout.js";
import { readTable } from "./readTable.js";

const HEADER = ["Giornata", "Data", "Ora", "Casa", "Ospite", "Risultato"];
const MATCH = ["1", "13/09/2026", "15:30", "Aurora", "Borgo", "3-1"];

test("a quoted cell is not cut inside an emoji", () => {
  const start = "a".repeat(39);

  const { errors } = readTable([HEADER, MATCH.with(-1, `${start}🏆`)], calendarLayout);

  expect(errors[0].message).toContain(`«${start}»`);
});

test("a skipped title is not cut inside a flag", () => {
  const start = "a".repeat(78);

  const { skippedRows } = readTable([HEADER, MATCH, [`${start}🇮🇹`]], calendarLayout);

  expect(skippedRows).toEqual([{ row: 3, text: start }]);
});
