import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { entrantsOf, hasLeague } from "../../../functions/domain/competitions/competition.js";
import { Button, IconButton } from "../../components/Button.js";
import { Field } from "../../components/forms/Field.js";
import { TeamRow } from "../../football/pickers/EntityRows.js";
import { colors } from "../../theme/tokens.js";
import { Menu } from "../desk/Menu.js";
import { EntrantsSheet } from "./EntrantsSheet.js";

const IMPORT_HINT = "Puoi lasciarle vuote: importando il calendario si iscrivono da sole.";

/** The teams of a competition's form. */
export function EntrantsField({ storedTeams }) {
  const form = useFormContext();
  const { field, fieldState } = useController({ name: "teamIds" });
  const { ref } = field;
  const formula = useWatch({ name: "formula" });
  const [knownTeams, setKnownTeams] = useState(storedTeams);
  const [isPicking, setIsPicking] = useState(false);
  const entrants = entrantsOf({ teams: knownTeams }).filter(({ id }) => field.value.includes(id));

  function add(team) {
    setKnownTeams((teams) => ({ ...teams, [team.id]: team }));
    field.onChange([...new Set([...form.getValues("teamIds"), team.id])]);
  }

  function remove(team) {
    field.onChange(field.value.filter((id) => id !== team.id));
  }

  function removeButtonOf(team) {
    return (
      <IconButton
        icon="close"
        label={`Togli ${team.name}`}
        color={colors.secondary}
        onPress={() => remove(team)}
      />
    );
  }

  return (
    <Field
      ref={ref}
      label={entrants.length > 0 ? `Squadre (${entrants.length})` : "Squadre"}
      hint={entrants.length === 0 && hasLeague({ formula }) ? IMPORT_HINT : null}
      error={fieldState.error?.message}
    >
      <Button
        variant="secondary"
        icon="add"
        label="Aggiungi squadre"
        onPress={() => setIsPicking(true)}
      />
      <Menu>
        {entrants.map((team) => (
          <TeamRow key={team.id} entity={team} trailing={removeButtonOf(team)} />
        ))}
      </Menu>
      {isPicking && (
        <EntrantsSheet
          category={form.getValues("category")}
          teamIds={field.value}
          onAdd={add}
          onRemove={remove}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
