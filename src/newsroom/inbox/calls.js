import { chunksOf } from "../../../functions/domain/chunks.js";
import { groupBy, groupsOf } from "../../../functions/domain/groupBy.js";
import { MAX_DECISIONS } from "../../../functions/domain/notices/limits.js";
import { competitionNameOf } from "./labels.js";

// Small calls keep the progress bar moving. Moves go all at once, since each call alerts their teams.
const CALLS = {
  results: { action: "inbox.accept", size: 50 },
  moves: { action: "inbox.accept", size: MAX_DECISIONS },
  sanctions: { action: "inbox.acceptSanctions", size: 50 },
};

// A girone's matches travel together, so that its table is worked out once.
function byCompetition(choices) {
  return groupsOf(choices, ({ option }) => competitionNameOf(option)).flat();
}

function callKindOf({ option }) {
  if (option.sanction) return CALLS.sanctions;
  return option.fact.kind === "result" ? CALLS.results : CALLS.moves;
}

/** The `{ action, chunk }` of each call that accepts some choices. */
export function callsFor(choices) {
  return [...groupBy(byCompetition(choices), callKindOf)].flatMap(([{ action, size }, own]) =>
    chunksOf(own, size).map((chunk) => ({ action, chunk })),
  );
}
