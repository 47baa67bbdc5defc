import { groupsOf } from "../groupBy.js";
import { preferring } from "./fixtures.js";
import { scan } from "./mentions.js";
import { pairingsIn } from "./pairs.js";

export const BLOCK = /\bGIRONE:? (\w{1,5}) ?- ?(\d\d?)\S? ?Giornata(?: ?- ?([AR])\b)?/gi;
const FOOTNOTE = /\((\d\d?)\) ?- ?(disputata\D{1,8}[\d/. ]{5,9}\d\b|[^(]+)/gi;
const MARK = /^\((\d\d?)\) ?/;

const SCORE = "(?<!\\d)(?<home>[1-4]?\\d) ?- ?(?<away>[1-4]?\\d)(?![\\d/:])";
const ENDING = "\\(?(?<ending>d\\.?c\\.?r|d\\.?t\\.?s)\\.?\\)?";
const CODES =
  "rinv(?:iata)?\\.?|sosp(?:esa)?\\.?|s\\.i\\.[a-z]\\.?|n\\.[dp]\\.?|(?:a )?tav(?:olino|\\.)|sub [ij]udice";
const OUTCOME = new RegExp(
  `(?:${SCORE}(?: ?${ENDING})?(?: (?:- )?(?<sign>${CODES}|[A-Z*]))?|(?<code>${CODES})|(?<= )(?:- )?(?<letter>[A-Z]))(?= |$)`,
  "gi",
);

/**
 * A line's rows, one for each column, as `{ names, outcome }`. A row ends at the first outcome that
 * follows two clubs: the "3 - 4" of "Milano 3 - 4 Mori" is none.
 */
function cellsOf(text, vocabulary) {
  const pairings = pairingsIn(scan(text, vocabulary));
  const cells = [];
  let start = 0;
  for (const { 0: found, index, groups } of text.matchAll(OUTCOME)) {
    const names = text.slice(start, index);
    const hasBothClubs =
      /\p{L}.*-.*\p{L}/u.test(names) || pairings.some(({ end }) => end > start && end <= index);
    // A letter with no dash may be the last of a name, unless the next row starts right after it.
    const startsNext = (pairing) => /^ (\(\d+\) )?$/.test(text.slice(index + 1, pairing.start));
    if (!hasBothClubs || (found.length === 1 && !pairings.some(startsNext))) continue;
    cells.push({ text: (names + found).trim(), names: names.trim(), outcome: groups });
    start = index + found.length;
  }
  const rest = text.slice(start).trim();
  const hasPairing = pairings.some((pairing) => pairing.start >= start);
  if (hasPairing) return [...cells, { text: rest, names: rest, outcome: {} }];

  const isRemark = cells.length > 0 && rest !== "" && !/ - |^ripos|^pag\b/i.test(rest);
  if (!isRemark) return cells;
  const last = cells.pop();
  return [
    ...cells,
    { ...last, text: `${last.text} ${rest}`, outcome: { ...last.outcome, sign: rest } },
  ];
}

/** The blocks that stand side by side, with their rows and their footnotes. */
function bandsOf(lines, { vocabulary }) {
  const bands = [];
  for (const line of lines) {
    const blocks = [...line.text.matchAll(BLOCK)].map(([, girone, number, half = "A"]) => ({
      girone: /unico/i.test(girone) ? null : girone.toLowerCase(),
      round: { number: Number(number), half: half.toUpperCase() },
    }));
    const notes = [...line.text.replace(BLOCK, "").matchAll(FOOTNOTE)];
    const cells = cellsOf(line.text.replace(BLOCK, "").replace(FOOTNOTE, ""), vocabulary);
    const isHeader = blocks.length > 0 && cells.length + notes.length === 0;
    const hasRows = bands.at(-1)?.rows.length > 0;
    if (bands.at(-1)?.heading !== line.heading || (isHeader && hasRows)) {
      bands.push({ heading: line.heading, blocks: [], rows: [], notes: [] });
    }

    const isTwoColumns = blocks.length + notes.length + cells.length > 1;
    const columnOf = (text) => (isTwoColumns ? Number(!line.text.startsWith(text)) : null);
    const band = bands.at(-1);
    band.blocks.push(...blocks);
    band.notes.push(...notes.map(([all, mark, text]) => ({ mark, text, column: columnOf(all) })));
    band.rows.push(
      ...cells.map((cell) => ({ ...cell, row: line.row, column: columnOf(cell.text) })),
    );
  }
  return bands;
}

/** The footnotes that may be a row's. Each column counts its own from (1). */
function footnotesOf(row, { notes }) {
  const marked = notes.filter(({ mark }) => mark === row.names.match(MARK)?.[1]);
  if (row.column === null) return marked;
  const notOfOthers = preferring(marked, ({ column }) => [row.column, null].includes(column));
  return preferring(notOfOthers, ({ column }) => column === row.column);
}

/**
 * The official results in groups of rows, one for each column of a band. A row has its `names`, its
 * `outcome`, its `footnotes`, the `day` above it, and the `scopes` of the blocks that it may be in.
 */
export function resultColumnsOf(lines, index) {
  return bandsOf(lines, index).flatMap((band) => {
    const { heading, blocks } = band;
    const scopes = (blocks.length > 0 ? blocks : [{}]).map((block) => ({
      ...heading.scope,
      ...block,
    }));
    const rows = band.rows.map((row) => ({
      ...row,
      names: row.names.replace(MARK, ""),
      footnotes: footnotesOf(row, band),
      day: heading.day,
      scopes,
    }));
    return groupsOf(rows, ({ column }) => column);
  });
}
