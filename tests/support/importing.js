import { readQuery } from "../../functions/lib/documents.js";

/** An editor's imports. `input` is what each of their requests has besides the spreadsheet. */
export function anImporter(server, editor, input = {}) {
  const requestOf = (lines, answers = {}) => ({
    source: { text: lines.join("\n") },
    answers,
    ...input,
  });
  const preview = (...request) => editor.call("imports.previewSpreadsheet", requestOf(...request));
  const save = (...request) => editor.call("imports.importSpreadsheet", requestOf(...request));

  /** Saves after picking, one by one, the first option that has each of the `labels`. */
  async function saveAnswering(lines, ...labels) {
    const answers = {};
    for (const label of labels) {
      const { questions } = await preview(lines, answers);
      const { key, value } = questions
        .filter((question) => !answers[question.key])
        .flatMap((question) => question.options.map((option) => ({ ...option, key: question.key })))
        .find((option) => option.label === label);
      answers[key] = value;
    }
    return save(lines, answers);
  }

  async function saveInsisting(lines) {
    const keys = (await preview(lines)).rows.flatMap(({ insistKey }) => insistKey ?? []);
    return save(lines, Object.fromEntries(keys.map((key) => [key, "insist"])));
  }

  const stored = (collection) => readQuery(server.db.collection(collection));
  const titleOf = ({ matchday, homeTeam, awayTeam }) =>
    `${matchday} ${homeTeam.name}–${awayTeam.name}`;
  return {
    preview,
    save,
    saveAnswering,
    saveInsisting,
    stored,
    /** Every stored match, as "1 Aurora–Borgo". */
    fixtures: async () => (await stored("matches")).map(titleOf).sort(),
    findMatch: async (title) => (await stored("matches")).find((match) => titleOf(match) === title),
  };
}

/** Every stored document but the acceptance that each import leaves for its undo. */
export async function dumpWithoutAcceptances(server) {
  const documents = Object.entries(await server.dump());
  return Object.fromEntries(documents.filter(([path]) => !path.startsWith("acceptances/")));
}
