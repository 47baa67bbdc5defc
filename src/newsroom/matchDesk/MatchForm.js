import { useWatch } from "react-hook-form";
import { fixtureSchema } from "../../../functions/domain/match/fixture.js";
import { isUnplayed } from "../../../functions/domain/match/resultEntry.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField, TextField } from "../../components/forms/TextField.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { archivedEntrantsSource } from "../desk/queries.js";
import { EntrantField } from "../forms/EntrantField.js";
import { PickerField } from "../forms/PickerField.js";
import { useEntityForm } from "../forms/useEntityForm.js";
import { FixtureNotice } from "./FixtureNotice.js";
import { KickoffFields } from "./KickoffFields.js";
import { OwnCompetitionPickerSheet } from "./OwnCompetitionPickerSheet.js";

const BLANK = {
  competitionId: null,
  matchday: null,
  day: null,
  time: null,
  homeTeamId: null,
  awayTeamId: null,
  venue: null,
};

/** `preset` holds the fields that a new match starts with. */
export function MatchForm({ title, match, preset }) {
  const blank = { ...BLANK, ...preset };
  const { id, form, save } = useEntityForm("newsroom.saveMatch", fixtureSchema, blank, match);
  const competitionId = useWatch({ control: form.control, name: "competitionId" });
  const onceChosen = { enabled: competitionId !== null };
  const { data: competition } = useFirestoreQuery(competitionSource(competitionId), onceChosen);
  const { data: archived } = useFirestoreQuery(archivedEntrantsSource(competitionId), onceChosen);
  const isPlayed = match !== null && !isUnplayed(match);
  const teamField = { competition, omitted: archived, disabled: isPlayed || !competition };

  function clearTeams(picked) {
    for (const name of ["homeTeamId", "awayTeamId"]) {
      if (!picked.teamIds.includes(form.getValues(name))) form.setValue(name, null);
    }
  }

  return (
    <FormPage title={title} form={form} onSave={save}>
      <PickerField
        name="competitionId"
        label="Competizione"
        placeholder="Scegli la competizione"
        hint={isPlayed ? "Una partita giocata non cambia più competizione né squadre." : null}
        Picker={OwnCompetitionPickerSheet}
        textOf={() => (competition ? `${competition.name} · ${competition.season}` : "…")}
        onPicked={clearTeams}
        disabled={isPlayed}
      />
      <EntrantField name="homeTeamId" label="Squadra di casa" {...teamField} />
      <EntrantField name="awayTeamId" label="Squadra ospite" {...teamField} />
      <NumberField name="matchday" label="Giornata" maxLength={2} />
      {competition && <FixtureNotice competition={competition} matchId={id} />}
      <KickoffFields />
      <TextField name="venue" label="Campo" placeholder="Facoltativo" />
    </FormPage>
  );
}
