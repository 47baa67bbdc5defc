import { documentSource } from "../competitions/queries.js";

export function teamSource(teamId) {
  return documentSource("teams", teamId);
}
