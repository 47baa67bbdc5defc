import { packRows, unpackRows } from "../packing.js";
import { matchesSearch, wordsOf } from "../search.js";
import { CATEGORIES, CATEGORY_LABELS, categoryNamesOf, readingsOf } from "../teams/categories.js";
import { firstYearOf } from "../time.js";

/** From the highest level down. */
export const LEVEL_LABELS = { elite: "Élite", regional: "Regionali", provincial: "Provinciali" };

export const LEVELS = Object.keys(LEVEL_LABELS);

const LISTING_FIELDS = [
  "name",
  "category",
  "level",
  "province",
  "seriesId",
  "liveCovered",
  "archived",
  "teamCount",
  "ownerId",
];

/** "provinciali, Trieste", or "" for a competition that names neither level nor province. */
export function areaOf({ level, province }) {
  return [LEVEL_LABELS[level]?.toLowerCase(), province].filter(Boolean).join(", ");
}

/** "Under 15 provinciali, Trieste" */
export function categoryAndAreaOf(competition) {
  return `${CATEGORY_LABELS[competition.category]} ${areaOf(competition)}`.trim();
}

/** What a search may add to a competition's name. */
export function qualifiersOf(competition) {
  return [...categoryNamesOf(competition.category), areaOf(competition)];
}

/** 0 for the highest level. With no level, a competition is provincial if it names a province. */
export function levelRankOf({ level, province }) {
  return LEVELS.indexOf(level ?? (province ? "provincial" : "regional"));
}

/** A text that sorts competitions by name, with "Girone 2" before "Girone 10". */
export function nameOrderOf(name) {
  const words = wordsOf(name).join(" ");
  return words.replace(/\d+/g, (number) => number.padStart(4, "0"));
}

/** A text that sorts competitions by category, level, province and name. */
export function listOrderOf({ category, level, province, name }) {
  const categoryRank = String(CATEGORIES.indexOf(category)).padStart(2, "0");
  const levelRank = levelRankOf({ level, province });
  return [categoryRank, levelRank, wordsOf(province ?? "").join(""), nameOrderOf(name)].join(" ");
}

/** A directory lists a season's competitions in one document. A season's name cannot be an id. */
export function directoryIdOf(season) {
  return String(firstYearOf(season));
}

/** What its season's directory says of a competition, packed. */
export function listingOf(competition) {
  return packRows([{ ...competition, teamCount: competition.teamIds.length }], LISTING_FIELDS);
}

/** The listings of a directory, which may be null, in list order. Each has its id and season. */
export function listingsIn(directory) {
  const listings = Object.entries(directory?.competitions ?? {}).map(([id, text]) => {
    const [listing] = unpackRows(text, LISTING_FIELDS);
    return { ...listing, id, season: directory.season, listOrder: listOrderOf(listing) };
  });
  return listings.sort((first, second) => (first.listOrder < second.listOrder ? -1 : 1));
}

export function listingsMatching(listings, typed) {
  return listings.filter((listing) => {
    const text = [listing.name, ...qualifiersOf(listing)].join(" ");
    return readingsOf(typed, listing.season).some((reading) => matchesSearch(text, reading));
  });
}
