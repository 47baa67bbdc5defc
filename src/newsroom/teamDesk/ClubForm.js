import { useFieldArray, useFormState } from "react-hook-form";
import { clubSchema } from "../../../functions/domain/teams/club.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { Notice } from "../../components/Notice.js";
import { GroundField } from "../forms/GroundField.js";
import { SeasonField } from "../forms/SeasonField.js";
import { TextListField } from "../forms/TextListField.js";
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
          <SeasonField name={`formerNames.${index}.lastSeason`} label="Fino alla stagione" />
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
      <TextListField
        name="spellings"
        label="Altre grafie"
        placeholder="Facoltative"
        hint="Una per riga. Le riconoscono la ricerca e le importazioni."
        autoCorrect={false}
      />
      <FormerNamesField />
    </FormPage>
  );
}
