import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { fixtureSchema, stageFixtureSchema } from "../../../functions/domain/match/fixture.js";
import { isUnplayed } from "../../../functions/domain/match/resultEntry.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField } from "../../components/forms/TextField.js";
import { Notice } from "../../components/Notice.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { formatRound, matchTitleOf } from "../../football/matches/labels.js";
import { matchdaySource } from "../../football/matches/queries.js";
import { CompetitionRow } from "../../football/pickers/EntityRows.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { archivedEntrantsSource } from "../desk/queries.js";
import { useOwned } from "../desk/useOwned.js";
import { EntrantField } from "../forms/EntrantField.js";
import { PickerField } from "../forms/PickerField.js";
import { useEntityForm } from "../forms/useEntityForm.js";
import { fixtureWarningsOf } from "./fixtureWarnings.js";
import { GroupMatchFields } from "./GroupMatchFields.js";
import { KickoffFields } from "./KickoffFields.js";
import { PlaceFields } from "./PlaceFields.js";

const BLANK = {
  competitionId: null,
  matchday: null,
  day: null,
  time: null,
  homeTeamId: null,
  awayTeamId: null,
  groundId: null,
  venue: null,
};

const NO_COMPETITIONS = {
  icon: "trophy-outline",
  title: "Nessuna competizione trovata",
  sentence: "Puoi aggiungere partite solo alle tue competizioni.",
};

/** Inside the match form, what to check before saving. Usually nothing. */
function FixtureNotice({ competition, matchId }) {
  const fixture = useWatch();
  const { data: matches = [] } = useFirestoreQuery(
    matchdaySource(competition.id, fixture.matchday),
    { enabled: Number.isInteger(fixture.matchday) },
  );
  const warnings = fixtureWarningsOf(fixture, { competition, matches, matchId });
  if (warnings.length === 0) return null;
  return <Notice tone="warning">{warnings.join("\n")}</Notice>;
}

function OwnCompetitionPickerSheet(sheet) {
  const [typed, type] = useState("");
  const query = useOwned("competitions", { typed: useSettledValue(typed) });
  return (
    <PickerSheet
      search={{ typed, type, query }}
      searchLabel="Cerca per nome"
      EntityRow={CompetitionRow}
      empty={NO_COMPETITIONS}
      {...sheet}
    />
  );
}

function WhenAndWhereFields({ match }) {
  return (
    <>
      <KickoffFields />
      <PlaceFields match={match} />
    </>
  );
}

/** For a reporter, and for the match of a stage: neither chooses the teams. */
function FixedTeamsForm({ title, match, isDesk }) {
  const { form, save } = useEntityForm("newsroom.saveMatch", stageFixtureSchema, BLANK, match);
  const subtitle = `${matchTitleOf(match)} · ${formatRound(match)}`;
  return (
    <FormPage title={title} subtitle={subtitle} form={form} onSave={save}>
      <WhenAndWhereFields match={match} />
      {isDesk && match.stage.group && <GroupMatchFields match={match} />}
      <Notice icon="lock-closed-outline">
        {isDesk
          ? "Le squadre si cambiano dal sorteggio, in «Fasi»."
          : "Squadre e giornata le cambia chi cura la competizione."}
      </Notice>
    </FormPage>
  );
}

/** Gives the function to call when a `competition` is picked: the teams that are not in it are cleared. */
function useClearingOfOutsiders(form, competition) {
  const [wasPicked, setWasPicked] = useState(false);

  useEffect(() => {
    if (!wasPicked || !competition) return;
    for (const name of ["homeTeamId", "awayTeamId"]) {
      if (!competition.teamIds.includes(form.getValues(name))) form.setValue(name, null);
    }
  }, [form, competition, wasPicked]);

  return () => setWasPicked(true);
}

function DeskForm({ title, match, preset }) {
  const blank = { ...BLANK, ...preset };
  const { id, form, save } = useEntityForm("newsroom.saveMatch", fixtureSchema, blank, match);
  const competitionId = useWatch({ control: form.control, name: "competitionId" });
  const onceChosen = { enabled: competitionId !== null };
  const { data: competition } = useFirestoreQuery(competitionSource(competitionId), onceChosen);
  const { data: archived } = useFirestoreQuery(archivedEntrantsSource(competitionId), onceChosen);
  const isPlayed = match !== null && !isUnplayed(match);
  const teamField = { competition, omitted: archived, disabled: isPlayed || !competition };
  const notePick = useClearingOfOutsiders(form, competition);

  return (
    <FormPage title={title} form={form} onSave={save}>
      <PickerField
        name="competitionId"
        label="Competizione"
        placeholder="Scegli la competizione"
        hint={isPlayed ? "Una partita giocata non cambia più competizione né squadre." : null}
        Picker={OwnCompetitionPickerSheet}
        textOf={() => (competition ? `${competition.name} · ${competition.season}` : "…")}
        onPicked={notePick}
        disabled={isPlayed}
      />
      <EntrantField name="homeTeamId" label="Squadra di casa" {...teamField} />
      <EntrantField name="awayTeamId" label="Squadra ospite" {...teamField} />
      <NumberField name="matchday" label="Giornata" maxLength={2} />
      {competition && <FixtureNotice competition={competition} matchId={id} />}
      <WhenAndWhereFields match={match} />
    </FormPage>
  );
}

/** `preset` holds the fields that a new match starts with. */
export function MatchForm({ title, match, preset }) {
  const { userId } = useAccount();
  const isDesk = match === null || match.competitionOwnerId === userId;
  const Form = isDesk && !match?.stage ? DeskForm : FixedTeamsForm;
  return <Form title={title} match={match} preset={preset} isDesk={isDesk} />;
}
