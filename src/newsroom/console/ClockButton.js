import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { minuteAt } from "../../../functions/domain/match/clock.js";
import { Button } from "../../components/Button.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Sheet } from "../../components/Sheet.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MinuteStepper } from "./MinuteStepper.js";

function ClockSheet({ onClose }) {
  const { match, enqueue } = useCoveredMatch();
  const saving = useMutation({
    mutationFn: (minute) => enqueue([{ type: "setClock", minute }]),
    onSuccess: onClose,
  });
  const [moment, setMoment] = useState(() => minuteAt(match, Date.now()));
  const minute = moment.minute === null ? null : moment.minute + moment.addedTime;

  return (
    <Sheet
      title="Che minuto è?"
      subtitle="Gli eventi già registrati non cambiano."
      onClose={onClose}
    >
      <MinuteStepper moment={moment} onChange={setMoment} />
      <ErrorNotice error={saving.error} />
      <Button label="Regola il cronometro" onPress={() => saving.mutate(minute)} />
    </Sheet>
  );
}

export function ClockButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="plain"
        icon="stopwatch-outline"
        label="Cronometro"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ClockSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
