import { GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";
import { chunksOf } from "../domain/chunks.js";
import { MINUTE } from "../domain/time.js";
import { withRefreshesJoined } from "../lib/commit.js";
import { planClub, planGround } from "./clubCopies.js";
import { planCompetition, planPlayer, planSquad, planTeam } from "./copies.js";
import { deletePicture } from "./pictures.js";
import { planFormerId, planUnmergedPlayer } from "./replaceFormerId.js";
import { planMergedTeam, planUnmergedTeam } from "./replaceTeam.js";

const STEPS_AT_ONCE = 16;
const ABANDONED_AFTER = MINUTE;

// By kind of note. `plan(context, note)` gives lists of steps: the lists run in turn, and the steps
// of a list side by side, the most urgent first. A step takes the context and is safe to repeat.
const PLANNERS = {
  competition: planCompetition,
  ground: planGround,
  club: planClub,
  team: planTeam,
  player: planPlayer,
  squad: planSquad,
  formerId: planFormerId,
  unmergedPlayer: planUnmergedPlayer,
  mergedTeam: planMergedTeam,
  unmergedTeam: planUnmergedTeam,
};

async function planOf(context, note) {
  const [first = [], ...later] = await PLANNERS[note.kind](context, note);
  const urls = note.discardedPictureUrls ?? [];
  return [[...urls.map((url) => () => deletePicture(context, url)), ...first], ...later];
}

/** Gives the errors of the steps that failed. They keep no other step from running. */
function runSideBySide(context, steps) {
  return withRefreshesJoined(context, async (joined) => {
    const outcomes = await Promise.allSettled(steps.map((step) => step(joined)));
    return outcomes.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  });
}

async function runPlan(context, plan, reportProgress) {
  const total = plan.flat().length;
  let done = 0;
  for (const steps of plan) {
    const errors = [];
    for (const chunk of chunksOf(steps, STEPS_AT_ONCE)) {
      if (done > 0) await reportProgress(done / total);
      errors.push(...(await runSideBySide(context, chunk).catch((error) => [error])));
      done += chunk.length;
    }
    if (errors.length > 0) throw errors[0];
  }
}

/** Does what a note in `staleCopies` asks for, and deletes it. Two runs of one note do no harm. */
async function refreshCopies(context, note) {
  const plan = await planOf(context, note.data());
  try {
    await runPlan(context, plan, (progress) => note.ref.update({ progress }));
  } catch (error) {
    const mayBeFinished = error.code === GrpcStatus.NOT_FOUND;
    if (!mayBeFinished || (await note.ref.get()).exists) throw error;
  }
  await note.ref.delete();
}

/** The trigger on a new note. One that fails is run again, perhaps after the work is done. */
export async function refreshNotedCopies(context, event) {
  const note = await context.db.collection("staleCopies").doc(event.params.noteId).get();
  if (note.exists) await refreshCopies(context, note);
}

/** Works off every note whose snapshot `isWanted`, with no trigger. */
export async function finishCopies(context, isWanted = () => true) {
  const { docs } = await context.db.collection("staleCopies").get();
  const options = { concurrency: 1, stopOnError: false };
  await pMap(docs.filter(isWanted), (note) => refreshCopies(context, note), options);
}

/** Finishes the work of a function that died. One that is at work keeps updating its note. */
export function refreshStaleCopies(context) {
  const isAbandoned = (note) => context.now() - note.updateTime.toMillis() > ABANDONED_AFTER;
  return finishCopies(context, isAbandoned);
}
