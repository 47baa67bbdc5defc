import { readWorksheets } from "./readWorksheets.js";

const HEADER = ["Giornata", "Data", "Ora", "Casa", "Ospite", "Risultato"];
const MATCH = ["1", "13/09/2026", "15:30", "Aurora", "Borgo", "3-1"];

function read(...lines) {
  const table = lines.map((rawCells, index) => ({ row: index + 1, rawCells }));
  return readWorksheets([{ name: "", table }], { kind: "calendar" });
}

test("a quoted cell is not cut inside an emoji", () => {
  const start = "a".repeat(39);

  const { errors } = read(HEADER, MATCH.with(-1, `${start}🏆`));

  expect(errors[0].message).toContain(`«${start}»`);
});

test("a skipped title is not cut inside a flag", () => {
  const start = "a".repeat(78);

  const { skippedRows } = read(HEADER, MATCH, [`${start}🇮🇹`]);

  expect(skippedRows).toEqual([{ row: 3, text: start }]);
});
