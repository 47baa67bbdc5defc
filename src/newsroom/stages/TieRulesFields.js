import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { USUAL_EXTRA_PERIOD } from "../../../functions/domain/match/tie.js";
import { ChoiceField, optionsOf, SwitchField } from "../../components/forms/ChoiceField.js";
import { DayField, TimeField } from "../../components/forms/DateTimeField.js";
import { NumberField } from "../../components/forms/TextField.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { TIME_UNKNOWN } from "../../football/matches/labels.js";

const LEGS = [
  { value: 1, label: "Gara unica" },
  { value: 2, label: "Andata e ritorno" },
];
const IF_LEVEL = optionsOf({ shootOut: "Rigori", betterPlaced: "Miglior piazzamento" });

function ExtraTimeFields() {
  const form = useFormContext();
  const name = "rules.extraPeriodLength";
  const [isOn, setIsOn] = useState(form.getValues(name) !== null);

  function turn(on) {
    setIsOn(on);
    form.setValue(name, on ? USUAL_EXTRA_PERIOD : null, { shouldDirty: true });
  }

  return (
    <>
      <SwitchRow label="Tempi supplementari" value={isOn} onChange={turn} />
      {isOn && (
        <NumberField
          name={name}
          label="Minuti di ogni supplementare"
          placeholder="Nessun supplementare"
          maxLength={2}
        />
      )}
    </>
  );
}

/** A form's `rules` and `pointsGap`. Those that need a table are offered only if it `hasPlaces`. */
export function TieRulesFields({ hasPlaces }) {
  const legs = useWatch({ name: "rules.legs" });
  return (
    <>
      <ChoiceField name="rules.legs" label="Formula" options={LEGS} />
      {legs === 2 && (
        <SwitchField
          name="rules.awayGoals"
          label="Gol in trasferta"
          hint="Decidono la parità prima dei supplementari."
        />
      )}
      <ExtraTimeFields />
      {hasPlaces && (
        <>
          <ChoiceField name="rules.ifLevel" label="Se resta la parità" options={IF_LEVEL} />
          <NumberField
            name="pointsGap"
            label="Forbice"
            placeholder="Nessuna: si gioca sempre"
            hint="Con almeno questi punti di distacco non si gioca, e la spunta la meglio piazzata."
            maxLength={2}
          />
        </>
      )}
    </>
  );
}

/** The day and time of each leg of a round. `title` tells it from another in the same form. */
export function LegDateFields({ name, title }) {
  const legs = useWatch({ name: "rules.legs" });
  const suffixes = legs === 2 ? ["andata", "ritorno"] : [null];
  const labelOf = (noun, suffix) => [noun, suffix, title].filter(Boolean).join(" ");

  return suffixes.flatMap((suffix, index) => [
    <DayField
      key={`day-${index}`}
      name={`${name}.${index}.day`}
      label={labelOf("Giorno", suffix)}
      placeholder="Da definire"
      optional
    />,
    <TimeField
      key={`time-${index}`}
      name={`${name}.${index}.time`}
      label={labelOf("Orario", suffix)}
      placeholder={TIME_UNKNOWN}
      optional
    />,
  ]);
}
