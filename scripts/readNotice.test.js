import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { SMALL_REGION } from "../tests/support/notices.js";

const folder = mkdtempSync(path.join(tmpdir(), "notice-"));

afterAll(() => rmSync(folder, { recursive: true }));

/** A PDF whose pages all have the same lines. A reader rebuilds the index that it lacks. */
function aPdf(lines, pageCount = 1) {
  const drawing = `BT /F 10 Tf 12 TL 40 800 Td ${lines.map((line) => `(${line})'`).join(" ")} ET`;
  const font = "<< /Type /Font /Subtype /Type1 /BaseFont /Courier >>";
  const pages = Array(pageCount).fill("<< /Type /Page /Parent 2 0 R /Contents 3 0 R >>");
  const kids = pages.map((_, index) => `${index + 4} 0 R`).join(" ");
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Kids [${kids}] /Count ${pageCount} /MediaBox [0 0 595 842] /Resources << /Font << /F ${font} >> >> >>`,
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    ...pages,
  ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj`);
  return ["%PDF-1.4", ...objects, "trailer << /Root 1 0 R >>", "%%EOF"].join("\n");
}

function readNotice(content) {
  const [fixtures, file] = ["fixtures.json", "cu58.pdf"].map((name) => path.join(folder, name));
  writeFileSync(fixtures, JSON.stringify(SMALL_REGION));
  writeFileSync(file, content);
  return spawnSync(process.execPath, ["scripts/readNotice.js", fixtures, file], {
    encoding: "utf8",
  });
}

test("a comunicato's PDF gives its results", () => {
  const lines = [
    "ECCELLENZA",
    "RISULTATI UFFICIALI GARE DEL 15/11/2026",
    "AURORA - BORGO 1920  2 - 1",
  ];

  expect(JSON.parse(readNotice(aPdf(lines)).stdout)).toEqual([
    { kind: "result", match: "e1", homeScore: 2, awayScore: 1 },
  ]);
});

test.each([
  ["è una scansione", aPdf([])],
  ["ha 301 pagine", aPdf(["ECCELLENZA"], 301)],
  ["è danneggiato", "%PDF-1.4 and no more"],
])("a PDF is refused by its name: %s", (reason, content) => {
  expect(readNotice(content)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`cu58.pdf» ${reason}`),
  });
});
