import { documentSource } from "../../lib/documentSource.js";

export function teamSource(teamId) {
  return documentSource("teams", teamId);
}
