import { invalidInput } from "../../domain/refusal.js";
import { settleMatchdays } from "../../domain/spreadsheets/matchdays.js";
import { isKnockOut } from "../../domain/spreadsheets/parts.js";
import { withRepeatsFound } from "../../domain/spreadsheets/planRoster.js";
import { missingColumnsFaultOf } from "../../domain/spreadsheets/readWorksheets.js";
import { seasonOf } from "../../domain/time.js";
import { readSource } from "./readSource.js";

// With nothing stored, a team's name stands for its id.

function settleCalendar(part) {
  if (isKnockOut(part)) return part.rows;
  const ofLeague = part.rows
    .filter(({ round }) => !round)
    .map((row) => ({ ...row, homeTeamId: row.home, awayTeamId: row.away }));
  const settled = settleMatchdays(ofLeague, { entries: [], entrantIds: [] });
  return [
    ...settled.map(({ homeTeamId, awayTeamId, ...row }) => row),
    ...part.rows.filter(({ round }) => round),
  ];
}

function settleRoster({ rows }) {
  const checked = withRepeatsFound(rows.map((row) => ({ ...row, teamId: row.team })));
  return checked.map(({ teamId, ...row }) => row);
}

const SETTLERS = { calendar: settleCalendar, roster: settleRoster };

/**
 * Reads a source as an import into empty competitions would, taking every proposal. Gives what
 * `readSource` does, and all the `rows`. Where there are several parts, each row names its `competition`.
 */
export async function readSpreadsheet(kind, source, season = seasonOf(Date.now())) {
  const reading = await readSource(source, { kind, season });
  const fault = missingColumnsFaultOf(reading);
  if (fault) throw invalidInput(fault);

  const { parts } = reading;
  const rows = parts.flatMap((part) =>
    SETTLERS[kind](part).map((row) =>
      parts.length > 1 ? { competition: part.name, ...row } : row,
    ),
  );
  const faults = rows
    .filter((row) => row.fault)
    .map(({ row, worksheet, fault: message }) => ({ row, worksheet, message }));
  return {
    ...reading,
    rows: rows.filter((row) => !row.fault),
    errors: [...reading.errors, ...faults].sort((first, second) => first.row - second.row),
  };
}
