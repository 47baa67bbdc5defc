import { useState } from "react";
import { saturdayFor } from "../../../functions/domain/match/weekend.js";
import { addDays } from "../../../functions/domain/time.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { Segments } from "../../components/Segments.js";
import { WeekendStepper } from "../../football/matches/WeekendStepper.js";
import { useToday } from "../../hooks/useNow.js";
import { GironeCard } from "../../newsroom/weekend/GironeCard.js";
import { useWeekend } from "../../newsroom/weekend/useWeekend.js";
import { WeekendTotal } from "../../newsroom/weekend/WeekendTotal.js";

const LISTS = optionsOf({ missing: "Da completare", all: "Tutti i gironi" });

const NO_MATCHES = {
  icon: "calendar-clear-outline",
  title: "Nessuna partita",
  sentence: "Non hai partite tra il mercoledì prima e il martedì dopo questo weekend.",
};
const NOTHING_MISSING = {
  icon: "checkmark-done-outline",
  title: "Non manca nessun risultato",
  sentence: "Tutte le partite di questo weekend, fino a oggi, hanno il loro.",
};

export default function WeekendScreen() {
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [list, setList] = useState("missing");
  const saturday = addDays(saturdayFor(useToday()), 7 * weeksAhead);
  const query = useWeekend(saturday);
  const gironi = query.data ?? [];

  const header = gironi.length > 0 && (
    <>
      <WeekendTotal gironi={gironi} />
      <Segments options={LISTS} value={list} onChange={setList} />
    </>
  );

  return (
    <Page
      title="Il weekend"
      query={query}
      toolbar={
        <WeekendStepper saturday={saturday} onMove={(weeks) => setWeeksAhead(weeksAhead + weeks)} />
      }
    >
      <QueryList
        query={query}
        items={gironi.filter(({ missing }) => list === "all" || missing > 0)}
        header={header}
        renderItem={({ item }) => <GironeCard girone={item} saturday={saturday} />}
        empty={gironi.length > 0 ? NOTHING_MISSING : NO_MATCHES}
      />
    </Page>
  );
}
