import { INBOX_SECONDS } from "../../functions/domain/notices/limits.js";
import { IMPORT_SECONDS } from "../../functions/domain/spreadsheets/limits.js";
import { MINUTE, SECOND } from "../../functions/domain/time.js";
import { tagsOf } from "./queryKeys.js";
import { refreshQueries } from "./refreshQueries.js";

/** The kinds of data that each action changes. An action that is read as a query is in queryKeys.js. */
export const ACTION_TAGS = {
  "matches.applyCommands": ["matches"],
  "matches.applyToMatches": ["matches"],
  "matches.saveUpdate": ["matches"],
  "matches.restore": ["matches", "reports"],

  "proposals.send": ["proposals"],
  "proposals.accept": ["proposals", "matches", "players"],
  "proposals.decline": ["proposals"],

  "newsroom.saveMatch": ["matches"],
  "newsroom.deleteMatch": ["matches"],
  "newsroom.deleteFixtures": ["matches"],
  "newsroom.assignMatch": ["matches"],
  "newsroom.assignMatchday": ["matches"],
  "newsroom.assignSeason": ["competitions", "matches"],
  "newsroom.saveCompetition": ["competitions", "teams"],
  "newsroom.deleteCompetition": ["competitions", "teams"],
  "newsroom.startSeason": ["competitions", "teams"],
  "newsroom.moveSquadsUp": ["teams", "players"],
  "newsroom.merge": ["teams", "players", "columns"],
  "newsroom.undoMerge": ["teams", "players", "columns"],
  "newsroom.markDistinct": ["teams", "players"],
  "newsroom.askForHandOver": ["requests"],
  "newsroom.answerRequest": ["requests", "teams", "players"],
  "newsroom.saveStages": ["competitions", "matches"],
  "newsroom.clearDisputedMatches": ["matches"],
  "newsroom.saveSanction": ["sanctions"],
  "newsroom.deleteSanction": ["sanctions"],
  "newsroom.saveGround": ["teams"],
  "newsroom.deleteGround": ["teams"],
  "newsroom.saveClub": ["teams"],
  "newsroom.deleteClub": ["teams"],
  "newsroom.saveTeam": ["teams"],
  "newsroom.deleteTeam": ["teams", "competitions"],
  "newsroom.savePlayer": ["players"],
  "newsroom.deletePlayer": ["players"],
  "newsroom.addPlayerAtPitch": ["players"],
  "newsroom.transferPlayer": ["players"],
  "newsroom.setPlayerHidden": ["players"],
  "newsroom.setArchived": ["competitions", "teams", "players"],
  "newsroom.handOver": ["competitions", "teams", "players", "matches", "columns"],

  "imports.previewSpreadsheet": [],
  "imports.importSpreadsheet": ["acceptances", "competitions", "teams", "players", "matches"],

  "inbox.read": [],
  "inbox.accept": ["acceptances", "matches", "proposals", "teams"],
  "inbox.acceptSanctions": ["acceptances", "sanctions"],
  "inbox.undo": [
    "acceptances",
    "sanctions",
    "competitions",
    "matches",
    "proposals",
    "teams",
    "players",
  ],
  "correspondents.invite": ["correspondents"],
  "correspondents.withdrawInvitation": ["correspondents"],
  "correspondents.remove": ["correspondents"],
  // The role record has a listener.
  "correspondents.join": [],
  "correspondents.sendResult": ["proposals", "matches"],
  "correspondents.acceptUndisputed": ["proposals", "matches"],
  "correspondents.setPublishing": ["competitions"],

  "reports.saveRatings": ["matches"],
  "reports.saveReport": ["reports"],
  "reports.publishReport": ["reports", "matches"],
  "reports.withdrawReport": ["reports", "matches"],
  "reports.saveAnalysis": ["analyses"],
  "reports.publishAnalysis": ["analyses"],
  "reports.withdrawAnalysis": ["analyses"],

  "columns.save": ["columns"],
  "columns.publish": ["columns"],
  "columns.withdraw": ["columns"],
  "columns.remove": ["columns"],

  "media.startUpload": [],
  "media.finishUpload": ["media", "teams", "players"],
  "media.cancelUpload": [],
  "media.removeEmblem": ["teams", "players"],
  "media.withdrawItems": ["media"],
  "media.removeForEveryone": ["media"],
  "media.placeOrder": [],
  "media.spendCredit": ["purchases"],
  "media.getOriginal": [],

  "billing.openCheckout": [],
  "billing.confirmPurchase": ["purchases", "subscription"],
  "billing.restoreSubscription": ["subscription"],
  // A refused locked query is what calls it, so reading that one again would never end.
  "billing.refreshEntitlement": [],

  "accounts.issueGuestPass": [],
  "accounts.adoptGuest": ["account", "purchases", "subscription"],
  "accounts.deleteAccount": [],
  // The follows have a listener for as long as they are shown.
  "alerts.startFollowing": [],
  "alerts.followClub": [],
  "alerts.attachPhone": [],
  "alerts.detachPhone": [],
};

/** The kinds of data of which other documents hold copies. The server refreshes those later. */
export const COPIED_TAGS = ["competitions", "teams", "players"];

const LONG_TIMEOUTS = {
  "imports.previewSpreadsheet": 2 * MINUTE,
  "imports.importSpreadsheet": IMPORT_SECONDS * SECOND,
  "inbox.read": 3 * MINUTE,
  "inbox.accept": 3 * MINUTE,
  "inbox.acceptSanctions": 2 * MINUTE,
  "inbox.undo": INBOX_SECONDS * SECOND,
};

/** A change at the desk, such as the season's end, may write thousands of documents. */
export function timeoutOf(action) {
  const isDeskChange = action.startsWith("newsroom.") && action in ACTION_TAGS;
  return isDeskChange ? 2 * MINUTE : LONG_TIMEOUTS[action];
}

/** Refreshes the queries that show some kinds of data. `filters` are those of `refreshQueries`. */
export function refreshTagged(queryClient, tags, filters) {
  const predicate = ({ queryKey }) => tagsOf(queryKey).some((tag) => tags.includes(tag));
  refreshQueries(queryClient, { ...filters, predicate });
}

export function refreshAfter(queryClient, action, filters) {
  refreshTagged(queryClient, ACTION_TAGS[action] ?? [], filters);
}
