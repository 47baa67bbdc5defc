import { useState } from "react";
import { PickerButton } from "../../components/forms/Field.js";
import { teamTitleOf } from "../../football/pickers/labels.js";
import { TeamPickerSheet } from "../../football/pickers/TeamPickerSheet.js";

const LABEL = "Cerca per squadra";

export function TeamFilter({ team, onChange }) {
  const [isPicking, setIsPicking] = useState(false);

  function pick(picked) {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <>
      <PickerButton
        label={LABEL}
        placeholder={LABEL}
        text={team ? teamTitleOf(team) : null}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(null)}
      />
      {isPicking && (
        <TeamPickerSheet title={LABEL} onPick={pick} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
