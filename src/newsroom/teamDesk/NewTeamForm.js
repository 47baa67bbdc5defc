import { useWatch } from "react-hook-form";
import { newTeamSchema } from "../../../functions/domain/teams/team.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { TeamNamesakes } from "../duplicates/NamesakeNotices.js";
import { CategoryField } from "../forms/CategoryField.js";
import { ClubChoice, useClubChoice } from "../forms/ClubChoice.js";
import { useEntityForm } from "../forms/useEntityForm.js";
import { ShortNameField } from "./NameFields.js";

/** `club` is the `{ id, name }` of the one from whose page the form was opened, if any. */
export function NewTeamForm({ club, ...page }) {
  const blank = { name: club?.name ?? "", shortName: null, category: null };
  const { id, form, save } = useEntityForm("newsroom.saveTeam", newTeamSchema, blank, null);
  const name = useSettledValue(useWatch({ control: form.control, name: "name" }));
  const clubChoice = useClubChoice(name, club?.id);

  async function saveInClub(fields) {
    return save({ ...fields, clubId: await clubChoice.readClubId(fields.name) });
  }

  return (
    <FormPage form={form} onSave={saveInClub} {...page}>
      <TextField
        name="name"
        label="Nome"
        hint="Per una seconda squadra nella stessa categoria aggiungi «sq.B»."
        autoCapitalize="words"
      />
      <ClubChoice wrap choice={clubChoice} />
      {clubChoice.clubId === null && <ShortNameField />}
      <TeamNamesakes id={id} />
      <CategoryField />
    </FormPage>
  );
}
