import { useState } from "react";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { nameKey } from "../../../functions/domain/search.js";
import { namesOf } from "../../../functions/domain/teams/club.js";
import { splitTeamName } from "../../../functions/domain/teams/team.js";
import { Chips } from "../../components/Chips.js";
import { Field } from "../../components/forms/Field.js";
import { wholeNameSource } from "../../football/search/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useServices } from "../../hooks/useServices.js";
import { readFromServer } from "../../lib/firestore.js";

const clubNameIn = (teamName) => splitTeamName(teamName.trim()).clubName;
const namesakeClubsSource = (teamName) => wholeNameSource("clubs", clubNameIn(teamName));

/** A club's id, null for a new club, or undefined while the editor has to choose. */
function clubIdFor(teamName, clubs, chosenId) {
  if (chosenId === null || clubs.length === 0) return null;
  if (clubs.some(({ id }) => id === chosenId)) return chosenId;

  const isSame = (name) => nameKey(name) === nameKey(clubNameIn(teamName));
  const exact = clubs.filter((club) => namesOf(club).some(isSame));
  return exact.length === 1 ? exact[0].id : undefined;
}

/** Which of the `clubs` that are named like a new team it joins. Its save awaits `readClubId`. */
export function useClubChoice(teamName, presetId) {
  const { db } = useServices().firebase;
  const [chosenId, choose] = useState(presetId);
  const { data: clubs = [] } = useFirestoreQuery(namesakeClubsSource(teamName), {
    enabled: nameKey(teamName) !== "",
  });

  // A quick editor saves before the clubs of the last letters have been looked up.
  async function readClubId(savedName) {
    const found = await readFromServer(namesakeClubsSource(savedName).target(db));
    const clubId = clubIdFor(savedName, found, chosenId);
    if (clubId === undefined) throw invalidInput("Scegli la società della squadra.");
    return clubId;
  }

  return { clubs, clubId: clubIdFor(teamName, clubs, chosenId), choose, readClubId };
}

export function ClubChoice({ choice: { clubs, clubId, choose }, wrap }) {
  if (clubs.length === 0) return null;
  const options = clubs.map(({ id, name, town, ground }) => {
    return { value: id, label: [name, town ?? ground?.name].filter(Boolean).join(", ") };
  });
  return (
    <Field label="Società">
      <Chips
        wrap={wrap}
        label="Società"
        options={[...options, { value: null, label: "Nuova società" }]}
        value={clubId}
        onChange={choose}
      />
    </Field>
  );
}
