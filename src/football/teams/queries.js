import { collection, limit, query, where } from "firebase/firestore";
import { MAX_CLUB_TEAMS } from "../../../functions/domain/teams/club.js";
import { documentSource } from "../../lib/documentSource.js";
import { keyOf } from "../../lib/queryKeys.js";

export function teamSource(teamId) {
  return documentSource("teams", teamId);
}

export function clubSource(clubId) {
  return documentSource("clubs", clubId);
}

export function groundSource(groundId) {
  return documentSource("grounds", groundId);
}

/** A club's teams that are not archived, in no order. */
export function clubTeamsSource(clubId) {
  const filters = [where("clubId", "==", clubId), where("archived", "==", false)];
  return {
    key: keyOf("clubTeams", clubId),
    target: (db) => query(collection(db, "teams"), ...filters, limit(MAX_CLUB_TEAMS)),
    keepOffline: true,
  };
}
