import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { matchesSearch } from "../../../functions/domain/search.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { TextField } from "../../components/forms/TextField.js";
import { ROLE_LABELS } from "../../football/discipline/labels.js";
import { PlayerRow } from "../../football/pickers/EntityRows.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { rosterSource } from "../../football/players/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { EntrantField } from "../forms/EntrantField.js";
import { PickerField } from "../forms/PickerField.js";

const ROLES = optionsOf(ROLE_LABELS);

function RosterPickerSheet({ roster, ...sheet }) {
  const [typed, type] = useState("");
  const data = roster.filter(({ name }) => matchesSearch(name, typed));
  return (
    <PickerSheet
      search={{ typed, type, query: { data } }}
      searchLabel="Cerca nella rosa"
      EntityRow={PlayerRow}
      {...sheet}
    />
  );
}

function NameField({ hint }) {
  return (
    <TextField
      name="name"
      label="Cognome e nome"
      hint={hint}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

function PlayerFields({ teamId, playerId }) {
  const { data: roster = [] } = useFirestoreQuery(rosterSource(teamId));
  if (roster.length === 0) return <NameField />;
  return (
    <>
      <PickerField
        optional
        name="playerId"
        label="Dalla rosa"
        placeholder="Scegli il giocatore"
        Picker={RosterPickerSheet}
        pickerProps={{ roster }}
        textOf={(chosenId) => roster.find(({ id }) => id === chosenId)?.name}
      />
      {!playerId && <NameField hint="Solo se non è in rosa." />}
    </>
  );
}

/** Whom a new sanction is about. `lastDays` has the day of each team's last match. */
export function PersonFields({ competition, lastDays }) {
  const { setValue } = useFormContext();
  const { teamId, playerId, role } = useWatch();

  function startOn(team) {
    setValue("playerId", null);
    if (lastDays[team.id]) setValue("day", lastDays[team.id]);
  }

  return (
    <>
      <EntrantField name="teamId" label="Squadra" competition={competition} onPicked={startOn} />
      <ChoiceField name="role" label="Chi" options={ROLES} />
      {teamId && role === "player" ? (
        <PlayerFields teamId={teamId} playerId={playerId} />
      ) : (
        <NameField />
      )}
    </>
  );
}
