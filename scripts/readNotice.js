import { readFile } from "node:fs/promises";
import path from "node:path";
import { isCalendar, readCalendars } from "../functions/domain/notices/calendar.js";
import { kindOf, readNotice } from "../functions/domain/notices/readNotice.js";
import { Refusal } from "../functions/domain/refusal.js";
import { textOfFile } from "../functions/features/inbox/fileText.js";
import { competitionsFrom, proposalsOf } from "./noticeFormats.js";

function fixturesOf({ name, rows, errors }) {
  const competition = name || null;
  return [
    ...rows.map(({ matchday, day: date, time, home, away, venue, address }) => {
      return { kind: "fixture", competition, matchday, date, time, home, away, venue, address };
    }),
    ...errors.map(({ message }) => ({ kind: "doubt", text: message, candidates: [] })),
  ];
}

async function proposalsFor(fixturesName, name) {
  const read = (file) => readFile(path.resolve(process.env.INIT_CWD ?? "", file));
  const { today, competitions } = JSON.parse(await read(fixturesName));
  const text = await textOfFile({ name, bytes: await read(name) });
  if (kindOf(text) === "sheet" && isCalendar(text)) return readCalendars(text).flatMap(fixturesOf);

  return proposalsOf(readNotice(text, { today, competitions: competitionsFrom(competitions) }));
}

const names = process.argv.slice(2);
if (names.length !== 2) {
  console.error("Usage: npm run -s read-notice -- FIXTURES.json FILE");
  process.exit(2);
}

try {
  console.log(JSON.stringify(await proposalsFor(...names), null, 2));
} catch (error) {
  if (error.syscall) console.error(`Non riesco ad aprire il file ${error.path}.`);
  else if (error instanceof SyntaxError) console.error(`${names[0]} non è un file JSON.`);
  else if (error instanceof Refusal) console.error(error.message);
  else throw error;
  process.exitCode = 1;
}
