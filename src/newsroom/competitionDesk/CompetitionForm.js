import { useWatch } from "react-hook-form";
import {
  competitionSchema,
  withoutRulesOfLeavers,
} from "../../../functions/domain/competitions/competition.js";
import { LEVEL_LABELS } from "../../../functions/domain/competitions/directory.js";
import { z } from "../../../functions/domain/schema.js";
import { ChoiceField, optionsOf, SwitchField } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { CategoryField } from "../forms/CategoryField.js";
import { SeasonField } from "../forms/SeasonField.js";
import { EntrantsField } from "./EntrantsField.js";
import { useCompetitionForm } from "./useCompetitionForm.js";

const FORMULAS = optionsOf({ league: "Campionato", cup: "Coppa o più fasi" });

// This form does not show penalties, so those of a team that it takes out go with the team.
const schema = z.preprocess(withoutRulesOfLeavers, competitionSchema);

const LEVELS = [...optionsOf(LEVEL_LABELS), { value: null, label: "Nessuno" }];

function AreaFields() {
  const [level, province] = useWatch({ name: ["level", "province"] });
  return (
    <>
      <ChoiceField name="level" label="Livello" options={LEVELS} />
      {(level === "provincial" || typeof province === "string") && (
        <TextField name="province" label="Provincia" autoCapitalize="words" />
      )}
    </>
  );
}

export function CompetitionForm({ competition, ...page }) {
  const { form, save } = useCompetitionForm(schema, competition);

  return (
    <FormPage form={form} onSave={save} {...page}>
      <TextField
        name="name"
        label="Nome"
        placeholder="Eccellenza Girone A"
        autoCapitalize="words"
      />
      <CategoryField />
      <AreaFields />
      <SeasonField name="season" label="Stagione" />
      <ChoiceField name="formula" label="Formula" options={FORMULAS} />
      <SwitchField
        name="liveCovered"
        label="Partite in diretta"
        hint="Senza diretta si inserisce solo il risultato finale."
      />
      <EntrantsField storedTeams={competition?.teams ?? {}} />
    </FormPage>
  );
}
