import { useWatch } from "react-hook-form";
import { playerSchema, POSITION_LABELS } from "../../../functions/domain/players/player.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField, TextField } from "../../components/forms/TextField.js";
import { teamTitleOf } from "../../football/pickers/labels.js";
import { TeamPickerSheet } from "../../football/pickers/TeamPickerSheet.js";
import { teamSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { PickerField } from "../forms/PickerField.js";
import { useEntityForm } from "../forms/useEntityForm.js";
import { StrengthsField } from "./StrengthsField.js";

const BLANK = {
  lastName: "",
  firstName: null,
  teamId: null,
  birthYear: null,
  position: null,
  strengths: [],
};
const POSITIONS = [...optionsOf(POSITION_LABELS), { value: null, label: "Non noto" }];
const NAME_INPUT = { autoCapitalize: "words", autoCorrect: false };

/** `preset` holds the fields that a new player starts with. */
export function PlayerForm({ player, preset, ...page }) {
  const { form, save } = useEntityForm(
    "newsroom.savePlayer",
    playerSchema,
    { ...BLANK, ...preset },
    player,
  );
  const teamId = useWatch({ control: form.control, name: "teamId" });
  const { data: team } = useFirestoreQuery(teamSource(teamId), { enabled: teamId !== null });

  return (
    <FormPage form={form} onSave={save} {...page}>
      <TextField name="lastName" label="Cognome" {...NAME_INPUT} />
      <TextField name="firstName" label="Nome" placeholder="Facoltativo" {...NAME_INPUT} />
      <PickerField
        name="teamId"
        label="Squadra"
        placeholder="Scegli la squadra"
        Picker={TeamPickerSheet}
        textOf={() => (team ? teamTitleOf(team) : "…")}
      />
      <NumberField
        name="birthYear"
        label="Anno di nascita"
        placeholder="Facoltativo"
        maxLength={4}
      />
      <ChoiceField name="position" label="Ruolo" options={POSITIONS} />
      <StrengthsField />
    </FormPage>
  );
}
