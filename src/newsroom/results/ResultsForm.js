import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../components/Button.js";
import { FieldsPage } from "../../components/forms/FieldsPage.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../components/Toast.js";
import { useIsOffline } from "../../hooks/useConnection.js";
import { useServices } from "../../hooks/useServices.js";
import { countOf } from "../../utils/numbers.js";
import { Menu } from "../desk/Menu.js";
import { confirmationOf, isChanged } from "./entries.js";
import { ColumnHeadings, ResultRow } from "./ResultRow.js";
import { OvertakenNote, RowNote, UnsentNote } from "./RowNote.js";
import { ScorersSheet } from "./ScorersSheet.js";
import { useResultRows } from "./useResultRows.js";
import { useScoreBoxes } from "./useScoreBoxes.js";

function stillWaitingText(count, isOffline) {
  const results = countOf(count, "risultato è", "risultati sono");
  return isOffline
    ? `${results} ancora sul telefono. L'invio parte appena possibile, con l'app aperta.`
    : `${results} senza conferma del server. L'invio si ripete da solo, con l'app aperta.`;
}

/**
 * The results of a matchday, or of one match, with one save. Then it closes, unless it has a
 * `nextStep` to show in the place of its button.
 */
export function ResultsForm({ matches, nextStep, ...page }) {
  const navigation = useNavigation();
  const { rows, rowsToSave, isRestored, change, keep, discard, save, forget } =
    useResultRows(matches);
  const boxPropsOf = useScoreBoxes(rows, change);
  const { dialogs } = useServices();
  const toast = useToast();
  const isOffline = useIsOffline();
  const saving = useMutation({
    mutationFn: () => save(),
    onSuccess({ sentCount, waitingCount }) {
      if (waitingCount > 0) toast(stillWaitingText(waitingCount, isOffline), "warning");
      else toast(`${countOf(sentCount, "risultato salvato", "risultati salvati")}.`);
    },
  });
  const [scorersMatchId, setScorersMatchId] = useState(null);
  const scorersRow = rows.find(({ match }) => match.id === scorersMatchId);

  const isDone = saving.isSuccess && rowsToSave.length === 0;
  const mustClose = isDone && !nextStep;

  useLeaveGuard(saving.isPending || rows.some(isChanged), { onLeave: forget });
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (mustClose) navigation.goBack();
  }, [mustClose, navigation]);

  async function startSaving() {
    const question = confirmationOf(rowsToSave);
    if (!question || (await dialogs.confirm(question))) saving.mutate();
  }

  function openScorers(match) {
    Keyboard.dismiss();
    setScorersMatchId(match.id);
  }

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label="Salva"
        busy={saving.isPending}
        disabled={rowsToSave.length === 0}
        onPress={startSaving}
      />
    </>
  );

  return (
    <FieldsPage
      closeLabel={isDone ? "Chiudi" : "Annulla"}
      footer={(isDone && nextStep) || footer}
      {...page}
    >
      {isRestored && <Notice>Qui ci sono i risultati che non avevi ancora salvato.</Notice>}
      <Menu>
        <ColumnHeadings />
        {rows.map((row) => (
          <ResultRow
            key={row.match.id}
            row={row}
            boxPropsOf={boxPropsOf}
            onChange={(entry) => change(row.match, entry)}
            onScorers={() => openScorers(row.match)}
          >
            {row.isOvertaken && (
              <OvertakenNote
                match={row.match}
                onKeep={() => keep(row)}
                onDiscard={() => discard(row)}
              />
            )}
            {row.unsent && !saving.isPending && <UnsentNote unsent={row.unsent} />}
            <RowNote match={row.match} />
          </ResultRow>
        ))}
      </Menu>
      <Text variant="meta">
        Dopo ogni cifra passi alla casella successiva. Per 10 gol o più, tocca di nuovo la casella e
        aggiungi la seconda cifra. Il pallone apre i marcatori.
      </Text>
      {scorersRow && (
        <ScorersSheet
          match={scorersRow.match}
          entry={scorersRow.entry}
          onChange={(entry) => change(scorersRow.match, entry)}
          onClose={() => setScorersMatchId(null)}
        />
      )}
    </FieldsPage>
  );
}
