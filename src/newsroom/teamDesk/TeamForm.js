import { useWatch } from "react-hook-form";
import { teamSchema } from "../../../functions/domain/teams/team.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { ClubRow } from "../../football/pickers/EntityRows.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { usePickerSearch } from "../../football/pickers/usePickerSearch.js";
import { clubSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { CategoryField } from "../forms/CategoryField.js";
import { GroundField } from "../forms/GroundField.js";
import { PickerField } from "../forms/PickerField.js";
import { useEntityForm } from "../forms/useEntityForm.js";

const BLANK = { clubId: null, category: null, suffix: null, groundId: null };

function ClubPickerSheet(sheet) {
  const search = usePickerSearch("clubs");
  return (
    <PickerSheet search={search} searchLabel="Cerca una società" EntityRow={ClubRow} {...sheet} />
  );
}

export function TeamForm({ team, ...page }) {
  const { form, save } = useEntityForm("newsroom.saveTeam", teamSchema, BLANK, team);
  const clubId = useWatch({ control: form.control, name: "clubId" });
  const { data: club } = useFirestoreQuery(clubSource(clubId), { enabled: Boolean(clubId) });

  return (
    <FormPage subtitle={team.name} form={form} onSave={save} {...page}>
      <PickerField
        name="clubId"
        label="Società"
        placeholder="Scegli la società"
        hint="La squadra ne prende nome e stemma, in ogni stagione."
        Picker={ClubPickerSheet}
        textOf={() => club?.name ?? "…"}
      />
      <TextField
        name="suffix"
        label="Sigla"
        placeholder="Facoltativa"
        hint="Segue il nome di una seconda squadra, come «sq.B»."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <GroundField
        placeholder={club?.ground ? `Della società: ${club.ground.name}` : "Scegli il campo"}
        hint="Vale per le partite in casa ancora da giocare."
      />
      <CategoryField />
    </FormPage>
  );
}
