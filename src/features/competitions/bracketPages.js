import { groupBy } from "../../../functions/domain/groupBy.js";

function roundPagesOf(stage, stages) {
  const isAlone = stages.filter(({ rounds }) => rounds).length === 1;
  const isAloneWithRounds = stages.filter(({ rounds }) => rounds?.length > 1).length === 1;

  function labelOf(round) {
    if (isAlone) return round.name;
    if (stage.rounds.length === 1) return stage.name;
    return isAloneWithRounds ? round.name : `${stage.name} · ${round.name}`;
  }

  return stage.rounds.map((round) => ({
    value: round.id,
    label: labelOf(round),
    stage,
    round,
    contests: round.ties,
    isOver: round.ties.every(({ reason }) => reason !== null),
  }));
}

/** A bracket is read a page at a time: a round, or a stage of groups. */
export function pagesOf({ stages }) {
  return stages.flatMap((stage) => {
    if (stage.rounds) return roundPagesOf(stage, stages);
    const { id, name, groups, isOver } = stage;
    return { value: id, label: name, stage, round: null, contests: groups, isOver };
  });
}

/** The first page that is still being played, or else the final. */
export function currentPageOf(pages) {
  const final = pages.filter(({ round }) => round?.prize === "title").at(-1);
  return pages.find(({ isOver }) => !isOver) ?? final ?? pages.at(-1);
}

/**
 * A page's ties or groups as `{ id, page, contests, next }`. Ties whose winners meet share a branch,
 * and `next` has the `tie` that they lead to, and its `page`. The branch of `firstId` comes first.
 */
export function branchesOf(page, pages, firstId) {
  const nextById = new Map();
  for (const later of pages.filter(({ round }) => round)) {
    for (const tie of later.contests) {
      for (const { winnerOf } of tie.sides) nextById.set(winnerOf, { page: later, tie });
    }
  }
  const byNextTie = groupBy(page.contests, ({ id }) => nextById.get(id)?.tie.id ?? id);
  const isFirst = ({ contests }) => contests.some(({ id }) => id === firstId);
  const branches = [...byNextTie.values()].map((contests) => {
    const [{ id }] = contests;
    return { id, page, contests, next: nextById.get(id) ?? null };
  });
  return [...branches.filter(isFirst), ...branches.filter((branch) => !isFirst(branch))];
}

/** Every tie and group of some teams, from the first round on, each as a branch of its own. */
export function pathOf(teamIds, pages) {
  return pages.flatMap((page) =>
    page.contests
      .filter(({ sides }) => sides.some(({ teamId }) => teamIds.includes(teamId)))
      .map((contest) => ({ id: contest.id, page, contests: [contest], next: null })),
  );
}
