import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Field, PickerButton } from "../../components/forms/Field.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { CompetitionPickerSheet } from "../../football/pickers/CompetitionPickerSheet.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

/** An entry's optional competition, which brings its category and season along. */
export function CompetitionField({ placeholder, onClear }) {
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: "competitionId" });
  const [isPicking, setIsPicking] = useState(false);
  const isChosen = field.value !== null;
  const competition = useFirestoreQuery(competitionSource(field.value), { enabled: isChosen });

  function pick({ id, category, season }) {
    setValue("category", category);
    setValue("season", season, { shouldValidate: true });
    field.onChange(id);
    setIsPicking(false);
  }

  function clear() {
    field.onChange(null);
    onClear?.();
  }

  return (
    <Field
      label="Competizione"
      hint="Facoltativa: chi la segue trova l'articolo nella Home."
      error={fieldState.error?.message}
    >
      <PickerButton
        label="Competizione"
        text={isChosen ? (competition.data?.name ?? "…") : null}
        placeholder={placeholder}
        invalid={fieldState.invalid}
        onPress={() => setIsPicking(true)}
        onClear={clear}
      />
      {isPicking && (
        <CompetitionPickerSheet
          title="Scegli la competizione"
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
