import { doubleRoundRobin } from "../../dev/demo/roundRobin.js";
import { chunksOf } from "../../functions/domain/chunks.js";
import { addDays } from "../../functions/domain/time.js";

const BOX_WIDTH = 62;

function weeksAfter(day, weeks) {
  return addDays(day, 7 * weeks)
    .slice(2)
    .split("-")
    .reverse()
    .join("/");
}

function boxOf(pairs, index, { teams, firstDay, returnDay }) {
  const resting = teams.filter((team) => !pairs.flat().includes(team));
  return [
    "-".repeat(BOX_WIDTH),
    ` ANDATA: ${weeksAfter(firstDay, index)} !   ! RITORNO: ${weeksAfter(returnDay, index)}`,
    ` ORE...: 15:00 !  ${index + 1}  G I O R N A T A  ! ORE....: 14:30`,
    "-".repeat(BOX_WIDTH),
    ...pairs.map(([home, away]) => ` ${home.padEnd(28)} -  ${away}`),
    ...resting.map((team) => ` Riposa................ -  ${team}`),
  ];
}

/** A girone's calendar as the federation prints it: a box for each matchday and its return. */
export function aPrintedCalendar({
  title = "UNDER 17 REGIONALE GIRONE: A",
  teams,
  firstDay = "2026-09-06",
  returnDay = "2027-01-10",
  border = "I",
  boxesPerRow = 3,
}) {
  const season = doubleRoundRobin(teams);
  const boxes = season
    .slice(0, season.length / 2)
    .map((pairs, index) => boxOf(pairs, index, { teams, firstDay, returnDay }));
  const framed = (line) => border + line.padEnd(BOX_WIDTH) + border;
  const lines = chunksOf(boxes, boxesPerRow).flatMap((row) =>
    row[0].map((_, index) => row.map((box) => framed(box[index])).join("   ")),
  );
  return [`*   ${title}   *`, ...lines].join("\n");
}
