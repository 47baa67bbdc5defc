import { TextField } from "../../components/forms/TextField.js";

export function NameFields({ label = "Nome", hint }) {
  return (
    <>
      <TextField name="name" label={label} hint={hint} autoCapitalize="words" />
      <ShortNameField />
    </>
  );
}

export function ShortNameField({ name = "shortName", label = "Nome breve" }) {
  return (
    <TextField
      name={name}
      label={label}
      placeholder="Facoltativo"
      hint="Si usa dove c'è poco spazio."
      autoCapitalize="words"
    />
  );
}
