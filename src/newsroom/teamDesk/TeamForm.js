import { teamSchema } from "../../../functions/domain/teams/team.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { CategoryField } from "../forms/CategoryField.js";
import { useEntityForm } from "../forms/useEntityForm.js";

const BLANK = { name: "", shortName: null, category: null };

export function TeamForm({ team, ...page }) {
  const { form, save } = useEntityForm("newsroom.saveTeam", teamSchema, BLANK, team);

  return (
    <FormPage form={form} onSave={save} {...page}>
      <TextField name="name" label="Nome" autoCapitalize="words" />
      <TextField
        name="shortName"
        label="Nome breve"
        placeholder="Facoltativo"
        hint="Si usa dove c'è poco spazio."
        autoCapitalize="words"
      />
      <CategoryField hint="Una società ha una squadra per ogni categoria." />
    </FormPage>
  );
}
