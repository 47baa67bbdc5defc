import { useState } from "react";
import { useController, useFieldArray, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import { clubSchema } from "../../../functions/domain/teams/club.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Field } from "../../components/forms/Field.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { Input } from "../../components/Input.js";
import { Notice } from "../../components/Notice.js";
import { GroundField } from "../forms/GroundField.js";
import { useEntityForm } from "../forms/useEntityForm.js";
import { NameFields, ShortNameField } from "./NameFields.js";

const BLANK = {
  name: "",
  shortName: null,
  town: null,
  groundId: null,
  spellings: [],
  formerNames: [],
};

const SPELLINGS_LABEL = "Altre grafie";

/** Its value is a list, typed one item a line. */
function SpellingsField() {
  const { field, fieldState } = useController({ name: "spellings" });
  const [typed, setTyped] = useState(field.value.join("\n"));
  // A fault is either the whole list's or one of its items'.
  const [error] = [fieldState.error].flat().filter(Boolean);

  function type(text) {
    setTyped(text);
    const spellings = text.split("\n").map((spelling) => spelling.trim());
    field.onChange([...new Set(spellings)].filter(Boolean));
  }

  return (
    <Field
      label={SPELLINGS_LABEL}
      hint="Una per riga. Le riconoscono la ricerca e le importazioni."
      error={error?.message}
    >
      <Input
        label={SPELLINGS_LABEL}
        placeholder="Facoltative"
        multiline
        autoCorrect={false}
        invalid={fieldState.invalid}
        value={typed}
        onChangeText={type}
        style={styles.spellings}
      />
    </Field>
  );
}

function FormerNamesField() {
  const { fields, remove } = useFieldArray({ name: "formerNames" });
  const error = useFormState({ name: "formerNames" }).errors.formerNames?.root;
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            name={`formerNames.${index}.name`}
            label="Nome precedente"
            autoCapitalize="words"
          />
          <ShortNameField name={`formerNames.${index}.shortName`} label="Nome breve precedente" />
          <TextField
            name={`formerNames.${index}.lastSeason`}
            label="Fino alla stagione"
            keyboardType="numbers-and-punctuation"
            maxLength={7}
          />
          <Button compact variant="plain" label="Togli questo nome" onPress={() => remove(index)} />
        </Card>
      ))}
      {error && <Notice tone="error">{error.message}</Notice>}
    </>
  );
}

export function ClubForm({ club, ...page }) {
  const { form, save } = useEntityForm("newsroom.saveClub", clubSchema, BLANK, club);

  return (
    <FormPage form={form} onSave={save} {...page}>
      <NameFields hint="Una correzione vale anche per le stagioni passate. Se la società ha cambiato nome, usa «Nuovo nome»." />
      <TextField name="town" label="Comune" placeholder="Facoltativo" autoCapitalize="words" />
      <GroundField
        placeholder="Scegli il campo"
        hint="Ci giocano in casa le squadre che non ne hanno uno loro."
      />
      <SpellingsField />
      <FormerNamesField />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  spellings: { minHeight: 80 },
});
