import matchRecords from "./002-matchRecords.js";
import eventPeriods from "./003-eventPeriods.js";
import ordersAndCredits from "./004-ordersAndCredits.js";
import guessableIds from "./005-guessableIds.js";
import videos from "./006-videos.js";
import clubs from "./007-clubs.js";
import weeksAndTables from "./008-weeksAndTables.js";
import movesAndPhotos from "./009-movesAndPhotos.js";

/** In order. docs/upgrading.md tells how to add one. */
export const MIGRATIONS = [
  matchRecords,
  eventPeriods,
  ordersAndCredits,
  guessableIds,
  videos,
  clubs,
  weeksAndTables,
  movesAndPhotos,
];
