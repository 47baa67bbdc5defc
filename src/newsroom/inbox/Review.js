import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { groupBy } from "../../../functions/domain/groupBy.js";
import { Button } from "../../components/Button.js";
import { Chips } from "../../components/Chips.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { QueryList } from "../../components/QueryList.js";
import { useToday } from "../../hooks/useNow.js";
import { countOf } from "../../utils/numbers.js";
import { UndoButton } from "../desk/UndoButton.js";
import { useStaffNames } from "../desk/useStaff.js";
import { ItemCard } from "./ItemCard.js";
import { countLabelOf, GROUPS } from "./labels.js";
import { isStored, useAcceptance } from "./useAcceptance.js";

const TITLES = { chat: "Messaggi", comunicato: "Comunicato" };
const NOTHING_FOUND =
  "Nessuna riga parla di una partita in calendario. Se il calendario manca, importalo prima.";
const QUESTION_GROUPS = ["doubt", "different"];
const QUIET_GROUPS = ["known", "notOwn", "passedOver"];

function groupsOf({ items, passedOver }, outcomes) {
  const groups = groupBy(items, ({ id, group }) =>
    outcomes[id]?.status === "refused" ? "refused" : group,
  );
  if (passedOver.length > 0) groups.set("passedOver", passedOver);
  return groups;
}

/** The one thing to do next: accept what is sure, go to the questions, or finish. */
function NextStep({ items, acceptance, shown, onShow, onDone }) {
  const { outcomes, accept } = acceptance;
  const open = items.filter(({ id }) => !outcomes[id]?.status);
  const sendingCount = items.filter(({ id }) => outcomes[id]?.status === "sending").length;
  const storedCount = items.filter(({ id }) => isStored(outcomes[id])).length;
  if (sendingCount > 0) {
    const total = storedCount + sendingCount;
    return (
      <>
        {sendingCount > 1 && <ProgressBar label="Salvataggio" progress={storedCount / total} />}
        <Button busy label={`Salvo: ${storedCount} di ${total}`} />
      </>
    );
  }

  const sure = open.filter(({ group }) => GROUPS[group].isSure);
  if (sure.length > 0) {
    const choices = sure.map(({ id, options }) => ({
      itemId: id,
      option: options[0],
      isSure: true,
    }));
    return (
      <Button
        label={`Accetta ${countOf(sure.length, "novità sicura", "novità sicure")}`}
        onPress={() => accept(choices)}
      />
    );
  }

  const questions = groupBy(open, ({ group }) => group);
  const next = QUESTION_GROUPS.find((group) => questions.has(group));
  if (QUESTION_GROUPS.includes(shown) && questions.has(shown)) return null;
  if (next)
    return (
      <Button
        label={`Controlla ${countLabelOf(next, questions.get(next).length)}`}
        onPress={() => onShow(next)}
      />
    );
  return items.length > 0 ? <Button label="Fatto" icon="checkmark" onPress={onDone} /> : null;
}

/** What a text would change, by group. */
export function Review({ reading, onClose, onDone, onUndone }) {
  const today = useToday();
  const nameOf = useStaffNames();
  const acceptance = useAcceptance();
  const { outcomes } = acceptance;
  const [chosen, setChosen] = useState(null);

  const groups = useMemo(() => groupsOf(reading, outcomes), [reading, outcomes]);
  const options = Object.keys(GROUPS)
    .filter((group) => groups.has(group))
    .map((group) => ({ value: group, label: countLabelOf(group, groups.get(group).length) }));
  const news = options.filter(({ value }) => !QUIET_GROUPS.includes(value));
  const shown = groups.has(chosen) ? chosen : options[0]?.value;

  const hasStored = Object.values(outcomes).some(isStored);
  const isSending = Object.values(outcomes).some(({ status }) => status === "sending");
  const isUndecided = ({ id, group }) => !QUIET_GROUPS.includes(group) && !outcomes[id]?.status;
  useLeaveGuard(isSending || reading.items.some(isUndecided), {
    message: "Ciò che non hai ancora accettato non verrà salvato.",
  });

  function renderItem({ item }) {
    if (shown === "passedOver") return <ListRow title={item.text} subtitle={`Riga ${item.row}`} />;
    return (
      <ItemCard
        item={item}
        outcome={outcomes[item.id]}
        today={today}
        nameOf={nameOf}
        onAccept={acceptance.accept}
        onUndo={acceptance.undoOne}
        onLeaveOut={acceptance.setLeftOut}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice error={acceptance.error} />
      <NextStep
        items={reading.items}
        acceptance={acceptance}
        shown={shown}
        onShow={setChosen}
        onDone={onDone}
      />
      <Row style={styles.ways}>
        <Button
          compact
          variant="plain"
          label="Torna al testo"
          disabled={isSending}
          onPress={onClose}
        />
        {hasStored && (
          <UndoButton acceptanceId={acceptance.id} disabled={isSending} onUndone={onUndone} />
        )}
      </Row>
    </>
  );

  return (
    <Page
      title={TITLES[reading.kind]}
      subtitle={news.map(({ label }) => label).join(", ") || "Niente di nuovo"}
      toolbar={
        <Chips
          label="Che cosa dice il testo"
          options={options}
          value={shown}
          onChange={setChosen}
        />
      }
      footer={footer}
    >
      <QueryList
        key={shown}
        divided={shown === "passedOver"}
        query={{ data: groups.get(shown) ?? [] }}
        keyExtractor={({ id, row }) => id ?? String(row)}
        header={reading.items.length === 0 && <Notice>{NOTHING_FOUND}</Notice>}
        renderItem={renderItem}
        windowSize={7}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  ways: { justifyContent: "space-evenly" },
});
