import { useState } from "react";
import { dayOf, kickoffOf, timeOf } from "../../functions/domain/time.js";
import { Button } from "../../src/components/Button.js";
import { Sheet } from "../../src/components/Sheet.js";

const INPUT_STYLE = { colorScheme: "dark", fontSize: 18, padding: 12 };

export function PreviewDateTimePicker({ title, mode, instant, onPick, onClose }) {
  const [parts, setParts] = useState({ date: dayOf(instant), time: timeOf(instant) });
  const change = (event) => setParts({ ...parts, [mode]: event.target.value });
  const confirm = () => onPick(kickoffOf(parts.date, parts.time));

  return (
    <Sheet title={title} onClose={onClose}>
      <input type={mode} value={parts[mode]} onChange={change} style={INPUT_STYLE} />
      <Button label="Conferma" disabled={!parts[mode]} onPress={confirm} />
    </Sheet>
  );
}
