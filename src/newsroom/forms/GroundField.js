import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { groundSchema } from "../../../functions/domain/teams/ground.js";
import { Button } from "../../components/Button.js";
import { submitForm } from "../../components/forms/useSchemaForm.js";
import { Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { SearchBox } from "../../components/SearchBox.js";
import { Sheet } from "../../components/Sheet.js";
import { GroundRow } from "../../football/pickers/EntityRows.js";
import { SheetList } from "../../football/pickers/SheetList.js";
import { usePickerSearch } from "../../football/pickers/usePickerSearch.js";
import { groundSource } from "../../football/teams/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { BLANK_GROUND, GroundFields } from "./GroundFields.js";
import { PickerField } from "./PickerField.js";
import { useEntityForm } from "./useEntityForm.js";

// The button and the foot of the sheet lie between the fields and the keyboard.
const BUTTON_ROOM = 130;

const NO_GROUND = {
  icon: "location-outline",
  title: "Nessun campo trovato",
  sentence: "Cercalo per nome o indirizzo, oppure aggiungilo.",
};

function NewGroundForm({ name, onPick }) {
  const blank = { ...BLANK_GROUND, name };
  const { form, save } = useEntityForm("newsroom.saveGround", groundSchema, blank, null);
  const saving = useMutation({ mutationFn: () => submitForm(form, save), onSuccess: onPick });

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView bottomOffset={BUTTON_ROOM} keyboardShouldPersistTaps="handled">
        <Stack>
          <GroundFields />
        </Stack>
      </KeyboardAwareScrollView>
      <ErrorNotice error={saving.error} />
      <Button label="Aggiungi il campo" busy={saving.isPending} onPress={() => saving.mutate()} />
    </FormProvider>
  );
}

function GroundPickerSheet({ onPick, ...sheet }) {
  const search = usePickerSearch("grounds");
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) {
    return (
      <Sheet tall title="Nuovo campo" onClose={() => setIsAdding(false)}>
        <NewGroundForm name={search.typed} onPick={onPick} />
      </Sheet>
    );
  }
  return (
    <Sheet tall {...sheet}>
      <SearchBox label="Cerca un campo" value={search.typed} onChange={search.type} />
      <SheetList
        query={search.query}
        empty={NO_GROUND}
        renderItem={({ item }) => <GroundRow entity={item} onPress={() => onPick(item)} />}
      />
      <Button
        variant="secondary"
        icon="add"
        label="Nuovo campo"
        onPress={() => setIsAdding(true)}
      />
    </Sheet>
  );
}

/** Picks a form's `groundId`, which may stay empty, and makes a ground that does not exist. */
export function GroundField(field) {
  const groundId = useWatch({ name: "groundId" });
  const { data: ground } = useFirestoreQuery(groundSource(groundId), {
    enabled: Boolean(groundId),
  });
  return (
    <PickerField
      optional
      name="groundId"
      label="Campo"
      Picker={GroundPickerSheet}
      textOf={() => ground?.name ?? "…"}
      {...field}
    />
  );
}
