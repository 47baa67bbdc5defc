import * as accounts from "./accounts.js";
import * as duplicates from "./duplicates.js";
import * as entities from "./entities.js";
import * as imports from "./imports.js";
import * as matches from "./matches.js";
import * as sanctions from "./sanctions.js";
import * as shop from "./shop.js";
import * as work from "./work.js";
import * as writing from "./writing.js";

/**
 * The schema of each collection that nothing else could rebuild. A field has a default only where
 * that is its natural empty value: a document that lacks the field is read as if it held that.
 */
export const TRUTH_SCHEMAS = {
  competitions: entities.storedCompetition,
  stagePlans: entities.storedStagePlan,
  clubs: entities.storedClub,
  grounds: entities.storedGround,
  teams: entities.storedTeam,
  playerDetails: entities.storedPlayer,
  playerAliases: entities.storedPlayerAlias,
  merges: duplicates.storedMerge,
  likelyPairs: duplicates.storedLikelyPair,
  recordRequests: duplicates.storedHandOverRequest,
  matches: matches.storedMatch,
  matchRecords: matches.storedMatchRecord,
  matchChanges: matches.storedMatchChange,
  matchRevisions: matches.storedMatchRevision,
  commentaries: matches.storedCommentary,
  proposals: matches.storedProposal,
  coverages: matches.storedCoverage,
  sanctions: sanctions.storedSanction,
  importedRows: imports.storedImportedRows,
  columnNames: imports.storedColumnNames,
  reports: writing.storedReport,
  teamAnalyses: writing.storedTeamAnalysis,
  columnDrafts: writing.storedColumnDraft,
  users: accounts.storedUser,
  roles: accounts.storedRole,
  invitations: accounts.storedInvitation,
  guestPasses: accounts.storedGuestPass,
  tombstones: accounts.storedTombstone,
  follows: accounts.storedFollow,
  pushTokens: accounts.storedPushToken,
  phoneLists: accounts.storedPhoneList,
  entitlements: shop.storedEntitlement,
  checkouts: shop.storedCheckout,
  receipts: shop.storedReceipt,
  media: shop.storedMediaItem,
  mediaOriginals: shop.storedMediaOriginal,
  mediaUploads: shop.storedMediaUpload,
  removedPhotos: shop.storedRemovedPhoto,
  unhashedPhotos: shop.storedUnhashedPhoto,
  uncheckedVideos: shop.storedUncheckedVideo,
  mediaOrders: shop.storedMediaOrder,
  purchases: shop.storedPurchase,
  credits: shop.storedCredit,
  discardedFiles: work.storedDiscardedFiles,
  acceptances: work.storedAcceptance,
  dailyCounts: work.storedDailyCount,
  moveNotes: work.storedMoveNote,
  alertJobs: work.storedAlertJob,
  alertLogs: work.storedAlertLog,
  staleCopies: work.storedStaleCopies,
  dataFormat: work.storedDataFormat,
};

/** The collections that follow from those. scripts/migrate/rebuildSteps.js rebuilds each. */
export const DERIVED_COLLECTIONS = [
  "players",
  "directories",
  "seasons",
  "events",
  "schedules",
  "matchdayLists",
  "fixtureLists",
  "spellings",
  "competitionWeeks",
  "weeks",
  "liveShards",
  "ledgers",
  "tables",
  "scorerLists",
  "brackets",
  "teamMatches",
  "teamStats",
  "playerStats",
  "weekends",
  "competitionStats",
  "discipline",
  "leaderboardIndex",
  "leaderboardSquads",
  "categoryScorers",
  "hiddenPlayers",
  "columns",
  "textIndex",
  "feed",
];
