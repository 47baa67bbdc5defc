import { useState } from "react";
import { useServices } from "../../hooks/useServices.js";
import { MutationRow } from "./Menu.js";

/** A row that opens a picker, asks `questionFor(picked)`, and gives `mutation` what was picked. */
export function PickerTaskRow({ Picker, pickerTitle, pickerProps, questionFor, mutation, ...row }) {
  const [isPicking, setIsPicking] = useState(false);
  const { dialogs } = useServices();

  // iOS dismisses a dialog together with the sheet under it, so the sheet waits for the answer.
  async function pick(picked) {
    if (!(await dialogs.confirm(questionFor(picked)))) return;
    setIsPicking(false);
    mutation.mutate(picked);
  }

  return (
    <>
      <MutationRow mutation={mutation} onPress={() => setIsPicking(true)} {...row} />
      {isPicking && (
        <Picker
          title={pickerTitle}
          onPick={pick}
          onClose={() => setIsPicking(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
