import { setTimeout as sleep } from "node:timers/promises";
import { GrpcStatus } from "firebase-admin/firestore";
import { FORMAT } from "../../functions/domain/format.js";
import {
  dataFormatRef,
  FORMAT_TRUSTED_FOR,
  formatProblemOf,
  readDataFormat,
} from "../../functions/lib/dataFormat.js";
import { readQuery } from "../../functions/lib/documents.js";
import { changeEntity } from "../../functions/storage/changeEntities.js";
import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { finishCopies } from "../../functions/storage/refreshCopies.js";
import { refreshStaleSummaries } from "../../functions/storage/sharedDocuments.js";
import { MIGRATIONS } from "../migrations/index.js";
import { readInPages } from "../readInPages.js";
import { changePage } from "./changePage.js";
import { REBUILD_STEPS } from "./rebuildSteps.js";

const PAGE_SIZE = 50;
const LOST_RACE_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

/** The steps that are left. Each one's `format` is the last that was whole before it. */
function stepsLeft({ format, progress }) {
  const stages = MIGRATIONS.filter((migration) => migration.format > format).map((migration) => ({
    name: `Migration ${migration.format}`,
    format: migration.format - 1,
    steps: migration.steps,
  }));
  stages.push({ name: `Rebuild for format ${FORMAT}`, format: FORMAT, steps: REBUILD_STEPS });

  const steps = stages.flatMap((stage) =>
    stage.steps.map((step, index) => {
      const name = `${stage.name}, step ${index + 1} of ${stage.steps.length}, ${step.collection}`;
      const afterPath = name === progress?.step ? progress.afterPath : null;
      return { pageSize: PAGE_SIZE, ...step, name, format: stage.format, afterPath };
    }),
  );
  const cutOffAt = steps.findIndex(({ name }) => name === progress?.step);
  return steps.slice(Math.max(0, cutOffAt));
}

function documentsLeft(db, { collection, afterPath }) {
  const all = db.collectionGroup(collection).orderBy("__name__");
  return afterPath ? all.startAfter(afterPath) : all;
}

async function countOf(query) {
  return (await query.count().get()).data().count;
}

/** Gives `save(batch, dataFormat)`, which fails if another run has saved since `snapshot`. */
function progressSaverOf(snapshot) {
  let lastUpdateTime = snapshot.updateTime;

  return async function save(batch, dataFormat) {
    if (lastUpdateTime) batch.update(snapshot.ref, dataFormat, { lastUpdateTime });
    else batch.create(snapshot.ref, dataFormat);
    try {
      lastUpdateTime = (await batch.commit()).at(-1).writeTime;
    } catch (cause) {
      if (!LOST_RACE_CODES.includes(cause.code)) throw cause;
      throw new Error(`Another run may be at work: ${cause.message}`, { cause });
    }
  };
}

/**
 * Stores each hidden player whose id can be guessed again, which gives them a new one. It is the last
 * thing that a migration does, so it also moves the follows that phones wrote meanwhile.
 */
async function replaceGuessableIds(context) {
  const hidden = context.db.collection("playerDetails").where("hidden", "==", true);
  for (const { id } of await readQuery(hidden.where("hasGuessableId", "==", true).select())) {
    await changeEntity(context, "player", id, (player) => player);
  }
  await finishCopies(context, (note) => note.get("kind") === "formerId");
}

async function runSteps({ db, now = Date.now }, steps, { snapshot, report, wait }) {
  const save = progressSaverOf(snapshot);
  // No server can be trusting a format that was never stored.
  const trustEndsAt = snapshot.exists ? now() + FORMAT_TRUSTED_FOR : now();
  const startsAt = snapshot.get("progress.startsAt") ?? trustEndsAt;

  function saveProgress(batch, { format, name }, afterPath) {
    return save(batch, { format, progress: { step: name, afterPath, startsAt } });
  }

  await saveProgress(db.batch(), steps[0], steps[0].afterPath);
  if (startsAt > now()) {
    report("Waiting up to a minute, until every running server has stopped writing.");
    await wait(startsAt - now());
  }

  for (const step of steps) {
    const documents = documentsLeft(db, step);
    const total = await countOf(documents);
    let doneCount = 0;
    for await (const page of readInPages(documents, step.pageSize)) {
      // A page is stored together with the progress, so no document is changed twice.
      await saveProgress(await changePage(db, page, step.change), step, page.at(-1).ref.path);
      doneCount += page.length;
      report(`${step.name}: ${doneCount} of ${total}`);
    }
  }
  report("Summing up tables and statistics.");
  await refreshStaleSummaries({ db });
  await replaceGuessableIds({ db, now });
  await refreshLeaderboards({ db });
  await save(db.batch(), { format: FORMAT, progress: null });
}

/** Brings the stored data to this code's format, going on from wherever an earlier run stopped. */
export async function migrate(context, { isDryRun = false, report = () => {}, wait = sleep } = {}) {
  const { db } = context;
  const snapshot = await dataFormatRef(db).get();
  const dataFormat = snapshot.data() ?? (await readDataFormat(db));
  if (!dataFormat) return report("This project holds nothing to migrate.");

  const problem = formatProblemOf(dataFormat);
  if (!problem) return report(`The data already has format ${FORMAT}. Nothing was changed.`);
  if (dataFormat.format > FORMAT) throw new Error(problem);

  for (const { format, title } of MIGRATIONS) {
    if (format > dataFormat.format) report(`Migration ${format}: ${title}.`);
  }
  const steps = stepsLeft(dataFormat);
  if (isDryRun) {
    for (const step of steps) {
      report(`${step.name}: ${await countOf(documentsLeft(db, step))} to go through`);
    }
    return report("This was a dry run. Nothing was changed.");
  }
  await runSteps(context, steps, { snapshot, report, wait });
  return report(`The data now has format ${FORMAT}.`);
}
