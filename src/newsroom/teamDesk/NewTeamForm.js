import { useState } from "react";
import { useWatch } from "react-hook-form";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { newTeamSchema } from "../../../functions/domain/teams/team.js";
import { Chips } from "../../components/Chips.js";
import { Field } from "../../components/forms/Field.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { useServices } from "../../hooks/useServices.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { readFromServer } from "../../lib/firestore.js";
import { TeamNamesakes } from "../duplicates/NamesakeNotices.js";
import { CategoryField } from "../forms/CategoryField.js";
import {
  clubOptionsOf,
  likelyClubOf,
  namesakeClubsSource,
  useNamesakeClubs,
} from "../forms/namesakeClubs.js";
import { useEntityForm } from "../forms/useEntityForm.js";
import { ShortNameField } from "./NameFields.js";

/** A club's id, null for a new club, or undefined while the editor has to choose. */
function clubIdFor(name, clubs, chosenId) {
  const isOffered = chosenId === null || clubs.some(({ id }) => id === chosenId);
  if (isOffered) return chosenId;
  return clubs.length === 0 ? null : likelyClubOf(clubs, name)?.id;
}

/** `club` is the `{ id, name }` of the one from whose page the form was opened, if any. */
export function NewTeamForm({ club, ...page }) {
  const { db } = useServices().firebase;
  const blank = { name: club?.name ?? "", shortName: null, category: null };
  const { id, form, save } = useEntityForm("newsroom.saveTeam", newTeamSchema, blank, null);
  const [chosenId, choose] = useState(club?.id);
  const name = useSettledValue(useWatch({ control: form.control, name: "name" }));
  const { data: clubs = [] } = useNamesakeClubs(name);
  const shownId = clubIdFor(name, clubs, chosenId);

  // A quick editor saves before the clubs of the last letters have been looked up.
  async function saveInClub(fields) {
    const found = await readFromServer(namesakeClubsSource(fields.name).target(db));
    const clubId = clubIdFor(fields.name, found, chosenId);
    if (clubId === undefined) throw invalidInput("Scegli la società della squadra.");
    return save({ ...fields, clubId });
  }

  return (
    <FormPage form={form} onSave={saveInClub} {...page}>
      <TextField
        name="name"
        label="Nome"
        hint="Per una seconda squadra nella stessa categoria aggiungi «sq.B»."
        autoCapitalize="words"
      />
      {clubs.length > 0 && (
        <Field label="Società">
          <Chips
            wrap
            label="Società"
            options={clubOptionsOf(clubs)}
            value={shownId}
            onChange={choose}
          />
        </Field>
      )}
      {shownId === null && <ShortNameField />}
      <CategoryField />
      <TeamNamesakes id={id} />
    </FormPage>
  );
}
