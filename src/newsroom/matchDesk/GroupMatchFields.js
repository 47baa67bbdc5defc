import { useFormContext, useWatch } from "react-hook-form";
import { numberInStage } from "../../../functions/domain/competitions/schedule.js";
import { contestsOf } from "../../../functions/domain/stages/plan.js";
import { matchdayCountOf } from "../../../functions/domain/stages/roundRobin.js";
import { ChoiceField } from "../../components/forms/ChoiceField.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { usePlan } from "../stages/useStages.js";

function matchdayOptionsOf(match, plan) {
  const group = plan && contestsOf(plan).find(({ id }) => id === match.stage.group.id);
  const number = numberInStage(match.matchday);
  const length = group ? matchdayCountOf(group.sides.length, group.stage.meetings) : number;
  return Array.from({ length }, (_, index) => {
    return { value: match.matchday - number + index + 1, label: `${index + 1}ª` };
  });
}

/** Inside the form of a group's match: its matchday, and which side is at home. */
export function GroupMatchFields({ match }) {
  const form = useFormContext();
  const plan = usePlan(match.competitionId).data;
  const [homeTeamId, awayTeamId] = useWatch({ name: ["homeTeamId", "awayTeamId"] });

  function swap() {
    form.setValue("homeTeamId", awayTeamId, { shouldDirty: true });
    form.setValue("awayTeamId", homeTeamId, { shouldDirty: true });
  }

  return (
    <>
      <ChoiceField name="matchday" label="Giornata" options={matchdayOptionsOf(match, plan)} />
      <SwitchRow
        label="Inverti il campo"
        hint={`Giocherà in casa ${match.awayTeam.name}.`}
        value={homeTeamId !== match.homeTeamId}
        onChange={swap}
      />
    </>
  );
}
