import { useWatch } from "react-hook-form";
import { TextField } from "../../components/forms/TextField.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { GroundField } from "../forms/GroundField.js";

/** The match form's ground, and the place that a spreadsheet named if it is no known ground. */
export function PlaceFields({ match }) {
  const { competitionId, homeTeamId, groundId, venue } = useWatch();
  const { data: competition } = useFirestoreQuery(competitionSource(competitionId), {
    enabled: competitionId !== null,
  });
  const staysPut = match?.homeTeamId === homeTeamId && !match.groundId && match.venue === venue;
  const usual = staysPut ? match.ground : !venue && competition?.grounds?.[homeTeamId];

  return (
    <>
      <GroundField
        placeholder={usual ? `Il solito: ${usual.name}` : "Scegli il campo"}
        hint="Serve solo se non è quello della squadra di casa."
      />
      {match?.venue && !groundId && !(staysPut && usual) ? (
        <TextField
          name="venue"
          label="Campo indicato nel calendario"
          hint="Svuotalo per tornare al campo della squadra di casa."
        />
      ) : null}
    </>
  );
}
