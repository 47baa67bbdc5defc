import { useState } from "react";
import { useController } from "react-hook-form";
import { entrantsOf } from "../../../functions/domain/competitions/competition.js";
import { contestsOf, withItem } from "../../../functions/domain/stages/plan.js";
import { Button, IconButton } from "../../components/Button.js";
import { Field } from "../../components/forms/Field.js";
import { ListRow } from "../../components/ListRow.js";
import { EntrantPickerSheet } from "../../football/pickers/EntrantPickerSheet.js";
import { colors } from "../../theme/tokens.js";

/** The teams that go through a form's `ties` by a decision, whatever was played. */
export function WalkoversField({ competition, bracket }) {
  const { field } = useController({ name: "ties" });
  const [isPicking, setIsPicking] = useState(false);
  const ties = field.value;
  const tieByTeamId = new Map(
    contestsOf(bracket).flatMap(({ id, sides }) => {
      const tie = ties.find((candidate) => candidate.id === id);
      return tie ? sides.map(({ teamId }) => [teamId, tie]) : [];
    }),
  );
  const entrants = entrantsOf(competition);
  const absent = entrants.filter(({ id }) => !tieByTeamId.has(id));
  const awarded = entrants.filter(({ id }) => tieByTeamId.get(id)?.awardedTo === id);
  if (absent.length === entrants.length) return null;

  function award(team, awardedTo) {
    setIsPicking(false);
    field.onChange(withItem(ties, { ...tieByTeamId.get(team.id), awardedTo }));
  }

  return (
    <Field label="Passano a tavolino" hint="Per una rinuncia o per decisione del giudice sportivo.">
      {awarded.map((team) => (
        <ListRow
          key={team.id}
          title={team.name}
          trailing={
            <IconButton
              icon="close"
              color={colors.secondary}
              label={`Annulla il passaggio di ${team.name}`}
              onPress={() => award(team, null)}
            />
          }
        />
      ))}
      <Button
        compact
        variant="secondary"
        label="Scegli chi passa"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <EntrantPickerSheet
          title="Chi passa a tavolino?"
          competition={competition}
          omitted={absent}
          onPick={(team) => award(team, team.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
