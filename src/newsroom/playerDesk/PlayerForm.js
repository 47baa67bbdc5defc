import { useFormState, useWatch } from "react-hook-form";
import { playerSchema, POSITION_LABELS } from "../../../functions/domain/players/player.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField, TextField } from "../../components/forms/TextField.js";
import { useToast } from "../../components/Toast.js";
import { teamTitleOf } from "../../football/pickers/labels.js";
import { TeamPickerSheet } from "../../football/pickers/TeamPickerSheet.js";
import { teamSource } from "../../football/teams/queries.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { PASSES_TO_COLLEAGUE } from "../desk/labels.js";
import { PlayerNamesakes } from "../duplicates/NamesakeNotices.js";
import { PickerField } from "../forms/PickerField.js";
import { TextListField } from "../forms/TextListField.js";
import { useEntityForm } from "../forms/useEntityForm.js";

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
  const { id, form, save } = useEntityForm(
    "newsroom.savePlayer",
    playerSchema,
    { ...BLANK, ...preset },
    player,
  );
  const teamId = useWatch({ control: form.control, name: "teamId" });
  const { data: team } = useFirestoreQuery(teamSource(teamId), { enabled: teamId !== null });
  const { userId } = useAccount();
  const joinsColleague = team && team.id !== player?.teamId && team.ownerId !== userId;
  const { dirtyFields } = useFormState({ control: form.control });
  const isNamedAnew = dirtyFields.lastName || dirtyFields.firstName;
  const toast = useToast();

  async function savePlayer(fields) {
    const saved = await save(fields);
    if (saved.hidden && !player?.hidden) toast("Salvato e nascosto, come un suo omonimo.");
    return saved;
  }

  return (
    <FormPage form={form} onSave={savePlayer} {...page}>
      <TextField name="lastName" label="Cognome" {...NAME_INPUT} />
      <TextField name="firstName" label="Nome" placeholder="Facoltativo" {...NAME_INPUT} />
      {isNamedAnew && <PlayerNamesakes id={id} />}
      <PickerField
        name="teamId"
        label="Squadra"
        placeholder="Scegli la squadra"
        hint={joinsColleague ? PASSES_TO_COLLEAGUE : null}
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
      <TextListField
        withCommas
        name="strengths"
        label="Punti di forza"
        placeholder="Dribbling, colpo di testa"
        hint="Separali con una virgola."
      />
    </FormPage>
  );
}
