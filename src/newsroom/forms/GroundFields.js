import { SURFACE_LABELS } from "../../../functions/domain/teams/ground.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { TextField } from "../../components/forms/TextField.js";

export const BLANK_GROUND = { name: "", address: null, surface: null, note: null };

const SURFACES = [...optionsOf(SURFACE_LABELS), { value: null, label: "Non noto" }];

export function GroundFields() {
  return (
    <>
      <TextField name="name" label="Nome del campo" autoCapitalize="words" next="address" />
      <TextField
        name="address"
        label="Indirizzo"
        placeholder="Via, numero e comune"
        hint="Serve a portare i lettori al campo."
        autoCapitalize="words"
      />
      <ChoiceField name="surface" label="Fondo" options={SURFACES} />
      <TextField
        name="note"
        label="Nota"
        placeholder="Facoltativa"
        hint="Lo distingue dagli omonimi: per esempio, chi ci gioca."
      />
    </>
  );
}
