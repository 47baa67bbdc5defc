import { nameKey } from "../../../functions/domain/search.js";
import { namesOf } from "../../../functions/domain/teams/club.js";
import { splitTeamName } from "../../../functions/domain/teams/team.js";
import { wholeNameSource } from "../../football/search/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

const clubNameIn = (teamName) => splitTeamName(teamName.trim()).clubName;

/** The clubs to which a new team with this name may belong. */
export function namesakeClubsSource(teamName) {
  return wholeNameSource("clubs", clubNameIn(teamName));
}

export function useNamesakeClubs(teamName) {
  return useFirestoreQuery(namesakeClubsSource(teamName), { enabled: nameKey(teamName) !== "" });
}

/** The one of those to propose: the only club that is written just so. Else null. */
export function likelyClubOf(clubs, teamName) {
  const isSame = (name) => nameKey(name) === nameKey(clubNameIn(teamName));
  const exact = clubs.filter((club) => namesOf(club).some(isSame));
  return exact.length === 1 ? exact[0] : null;
}

/** The choices of a new team's `clubId`. */
export function clubOptionsOf(clubs) {
  const options = clubs.map(({ id, name, town, ground }) => {
    return { value: id, label: [name, town ?? ground?.name].filter(Boolean).join(", ") };
  });
  return [...options, { value: null, label: "Nuova società" }];
}
