import { useState } from "react";
import { USUAL_EXTRA_PERIOD } from "../../../functions/domain/match/tie.js";
import { z } from "../../../functions/domain/schema.js";
import { legDatesSchema, roundSchema, withItem } from "../../../functions/domain/stages/plan.js";
import { usualPlacesOf, usualStageOf } from "../../../functions/domain/stages/usualStages.js";
import { Card } from "../../components/Card.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../components/Toast.js";
import { formatPosition } from "../../football/results/labels.js";
import { newId } from "../../lib/newId.js";
import { space } from "../../theme/tokens.js";
import { datesFor } from "./dates.js";
import { LegDateFields, TieRulesFields } from "./TieRulesFields.js";

const USUAL = {
  rules: {
    legs: 1,
    awayGoals: false,
    extraPeriodLength: USUAL_EXTRA_PERIOD,
    ifLevel: "betterPlaced",
  },
  pointsGap: 10,
  dates: datesFor(2),
  finalDates: datesFor(2),
};

function withoutHiddenDates(values) {
  const { rules, dates, finalDates } = values;
  return {
    ...values,
    dates: dates.slice(0, rules.legs),
    finalDates: finalDates.slice(0, rules.legs),
  };
}

const schema = z.preprocess(
  withoutHiddenDates,
  roundSchema
    .pick({ rules: true, pointsGap: true, dates: true })
    .extend({ finalDates: legDatesSchema }),
);

/** Adds the LND's usual "playoff" or "playout", which is the `zone`. */
export function UsualStageForm({ title, zone, competition, plan, saveStages }) {
  const toast = useToast();
  const form = useSchemaForm(schema, USUAL);
  const [id] = useState(newId);
  const hasFinal = zone === "playoff";

  async function save(settings) {
    const stage = usualStageOf(zone, competition, { id, ...settings });
    await saveStages(withItem(plan.stages, stage));
    toast(`${stage.name} aggiunti: li trovi in «Fasi».`);
  }

  return (
    <FormPage title={title} subtitle={competition.name} form={form} onSave={save}>
      <Card>
        <Stack gap={space.tiny}>
          {usualPlacesOf(zone, competition).map((places) => (
            <Text key={places[0]} variant="cardTitle">
              {places.map(formatPosition).join(" contro ")}
            </Text>
          ))}
        </Stack>
        <Text variant="meta">
          {hasFinal ? "Poi la finale tra le vincenti. " : "Chi vince si salva. "}
          Il fattore campo è della meglio piazzata. Le squadre entrano da sole a campionato finito;
          date e abbinamenti si possono cambiare anche dopo.
        </Text>
      </Card>
      <TieRulesFields hasPlaces />
      <LegDateFields name="dates" title={hasFinal ? "semifinali" : null} />
      {hasFinal && <LegDateFields name="finalDates" title="finale" />}
    </FormPage>
  );
}
