import { useState } from "react";
import { TaskStateRow } from "./Menu.js";
import { useTask } from "./useTask.js";

/** A row that opens a picker, and starts the task that `taskFor(picked)` describes. */
export function PickerTaskRow({ Picker, pickerTitle, pickerProps, taskFor, ...row }) {
  const [isPicking, setIsPicking] = useState(false);
  const task = useTask();

  function pick(picked) {
    const { run, ...steps } = taskFor(picked);
    // iOS dismisses a dialog together with the sheet under it, so the sheet waits for the answer.
    function closeAndRun() {
      setIsPicking(false);
      return run();
    }
    task.start({ ...steps, run: closeAndRun });
  }

  return (
    <>
      <TaskStateRow task={task} onPress={() => setIsPicking(true)} {...row} />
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
