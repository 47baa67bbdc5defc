import { useFormContext, useWatch } from "react-hook-form";
import { TextField } from "../../components/forms/TextField.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { GroundField } from "../forms/GroundField.js";

/** Inside the match form, its ground, and the place that a spreadsheet named if there is one. */
export function PlaceFields() {
  const { defaultValues } = useFormContext().formState;
  const { competitionId, homeTeamId, groundId, venue } = useWatch();
  const { data: competition } = useFirestoreQuery(competitionSource(competitionId), {
    enabled: competitionId !== null,
  });
  const usual = !venue && competition?.grounds?.[homeTeamId];

  return (
    <>
      <GroundField
        placeholder={usual ? `Il solito: ${usual.name}` : "Scegli il campo"}
        hint="Serve solo se non è quello della squadra di casa."
      />
      {defaultValues.venue && !groundId ? (
        <TextField
          name="venue"
          label="Campo indicato nel calendario"
          hint="Svuotalo per tornare al campo della squadra di casa."
        />
      ) : null}
    </>
  );
}
