import { useFormContext, useWatch } from "react-hook-form";
import { competitionSource } from "../../football/competitions/queries.js";
import { CompetitionPickerSheet } from "../../football/pickers/CompetitionPickerSheet.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { PickerField } from "../forms/PickerField.js";

/** An entry's optional competition, which brings its category and season along. */
export function CompetitionField({ placeholder, onClear }) {
  const { setValue } = useFormContext();
  const competitionId = useWatch({ name: "competitionId" });
  const { data: competition } = useFirestoreQuery(competitionSource(competitionId), {
    enabled: competitionId !== null,
  });

  function fileUnder({ category, season }) {
    setValue("category", category);
    setValue("season", season, { shouldValidate: true });
  }

  function clear() {
    setValue("competitionId", null, { shouldValidate: true });
    onClear?.();
  }

  return (
    <PickerField
      name="competitionId"
      label="Competizione"
      hint="Facoltativa: chi la segue trova l'articolo nella Home."
      placeholder={placeholder}
      Picker={CompetitionPickerSheet}
      textOf={() => competition?.name ?? "…"}
      onPicked={fileUnder}
      onClear={clear}
    />
  );
}
