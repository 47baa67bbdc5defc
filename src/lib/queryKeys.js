// Documents hold copies of each other's names and pictures, so a query has several tags.
const COMPETITIONS = ["competitions", "teams"];
const PLAYERS = ["players", "teams"];
const ENTITIES = ["competitions", "teams", "players"];
const MATCHES = ["matches", ...ENTITIES];
const LOCKED_MATCHES = [...MATCHES, "subscription"];
const COLUMNS = ["columns", "competitions"];

/**
 * Every query by name, tagged with the kinds of data that it shows. An action refreshes the queries
 * that share a tag with it in serverActions.js. A query of an action has that action's name.
 */
export const QUERY_TAGS = {
  match: MATCHES,
  matchEvents: MATCHES,
  matchday: MATCHES,
  liveShards: ["matches", "competitions"],
  liveOfCompetition: MATCHES,
  liveOfTeams: MATCHES,
  liveOfCompetitions: MATCHES,
  news: [...MATCHES, "columns"],
  clubMatches: MATCHES,
  competitionDay: MATCHES,
  teamCalendar: MATCHES,
  teamsDay: MATCHES,
  weeks: ["matches", "competitions"],
  neighbouringDay: ["matches"],
  editorMatches: MATCHES,
  matchRevision: ["matches"],
  "matches.getRecord": [...MATCHES, "sanctions"],
  "matches.getHistory": MATCHES,
  "matches.getUpdates": LOCKED_MATCHES,
  "matches.getWeekend": MATCHES,
  proposals: ["proposals"],
  "proposals.preview": MATCHES,
  "inbox.listAcceptances": ["acceptances"],
  "newsroom.listSanctions": [...MATCHES, "sanctions"],
  "newsroom.getSanction": ["sanctions"],

  competitions: COMPETITIONS,
  directories: COMPETITIONS,
  allDirectories: COMPETITIONS,
  teamCompetitions: COMPETITIONS,
  outermostSeason: COMPETITIONS,
  latestSeason: COMPETITIONS,
  tables: MATCHES,
  scorerLists: MATCHES,
  stagePlans: ["competitions"],
  brackets: MATCHES,
  waitingBrackets: MATCHES,
  matchdayLists: ["matches", "competitions"],

  // A team holds copies of its club and its ground, so the three share a tag.
  grounds: ["teams"],
  clubs: ["teams"],
  clubTeams: ["teams"],
  teams: ["teams"],
  archivedEntrants: ["teams"],
  players: PLAYERS,
  roster: PLAYERS,
  "newsroom.getPlayer": PLAYERS,
  "newsroom.listLookalikes": PLAYERS,
  heir: PLAYERS,
  namesakes: PLAYERS,
  recordRequests: ["requests"],
  "newsroom.listDuplicates": ENTITIES,
  "newsroom.previewMerge": [...MATCHES, "columns"],
  "newsroom.listMerges": PLAYERS,
  "newsroom.getSeasonEnd": ["matches", "competitions", "teams"],
  search: ENTITIES,
  suggestions: ENTITIES,
  owned: ENTITIES,

  correspondentMatches: MATCHES,
  "correspondents.listOfClub": ["correspondents"],
  "correspondents.listOfTeams": ["correspondents", "teams"],

  "stats.getCategoryScorers": MATCHES,
  "stats.getBoxScore": LOCKED_MATCHES,
  "stats.getLeaderboard": LOCKED_MATCHES,
  "stats.getMeetings": MATCHES,
  "stats.getOpponents": [...LOCKED_MATCHES, "sanctions"],
  "stats.getSuspensions": [...LOCKED_MATCHES, "sanctions"],
  "stats.getPlayerProfile": [...LOCKED_MATCHES, "sanctions"],
  "stats.getTeamProfile": [...LOCKED_MATCHES, "analyses"],

  "reports.getRatings": LOCKED_MATCHES,
  "reports.getReport": [...LOCKED_MATCHES, "reports"],
  "reports.getReportDraft": ["reports", "matches"],
  "reports.getAnalysisDraft": ["analyses", "teams"],
  "newsroom.listArticlesToReview": [...MATCHES, "reports", "analyses", "columns"],

  column: COLUMNS,
  columns: COLUMNS,
  playerColumns: COLUMNS,
  columnPlayers: PLAYERS,
  keptColumns: ["columns"],
  "columns.getDraft": ["columns"],
  "columns.listMine": COLUMNS,
  "columns.suggestPlayers": MATCHES,
  "columns.findMisfits": MATCHES,

  media: ["media"],
  "media.listSales": ["media"],
  "media.listWithdrawn": ["media"],
  purchases: ["purchases"],
  credits: ["purchases"],
  matchPurchases: ["purchases"],
  entitlement: ["subscription"],
  follows: ["account"],
  phoneAttachment: ["account"],
  unfinishedPurchases: ["account"],

  // No action of the app needs to refresh these.
  role: [],
  staleCopies: [],
  "accounts.checkApp": [],
  "newsroom.listStaff": [],
  store: [],
  pendingPayments: [],
  originalPhoto: [],
  "media.getThumbnail": [],
  alertSettings: [],
  authContact: [],
  connectionCheck: [],
  locked: [],
};

/** The key of a query, or the start of the keys of several. */
export function keyOf(name, ...parameters) {
  if (!QUERY_TAGS[name]) throw new Error(`Add the query "${name}" to QUERY_TAGS.`);
  return [name, ...parameters];
}

/** The key of what belongs to one account. It is forgotten when the account changes. */
export function userKeyOf(userId, name, ...parameters) {
  return ["user", userId, ...keyOf(name, ...parameters)];
}

export function isOfAnotherUser(key, userId) {
  return key[0] === "user" && key[1] !== userId;
}

export function tagsOf(key) {
  const name = key[0] === "user" ? key[2] : key[0];
  // The phone may have saved a query that this version of the app no longer has.
  return QUERY_TAGS[name] ?? [];
}
