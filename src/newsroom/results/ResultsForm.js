import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../components/Button.js";
import { FieldsPage } from "../../components/forms/FieldsPage.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../components/Toast.js";
import { useIsOffline } from "../../hooks/useConnection.js";
import { useServices } from "../../hooks/useServices.js";
import { countOf } from "../../utils/numbers.js";
import { Menu } from "../desk/Menu.js";
import { confirmationOf, isChanged } from "./entries.js";
import { ColumnHeadings, ResultRow } from "./ResultRow.js";
import { ScorersSheet } from "./ScorersSheet.js";
import { useResultRows } from "./useResultRows.js";
import { useScoreBoxes } from "./useScoreBoxes.js";

function stillWaitingText(count, isOffline) {
  const results = countOf(count, "risultato è", "risultati sono");
  return isOffline
    ? `${results} ancora sul telefono. L'invio parte appena possibile, con l'app aperta.`
    : `${results} senza conferma del server. L'invio si ripete da solo, con l'app aperta.`;
}

/** The results of a matchday, or of one match, with one save. */
export function ResultsForm({ matches, ...page }) {
  const navigation = useNavigation();
  const { rows, rowsToSave, change, save } = useResultRows(matches);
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

  useLeaveGuard(saving.isPending || rows.some(isChanged));
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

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
    <FieldsPage closeLabel="Annulla" footer={footer} {...page}>
      <Text variant="meta">
        Dopo ogni cifra passi alla casella successiva. Per 10 gol o più, tocca di nuovo la casella e
        aggiungi la seconda cifra. Il pallone apre i marcatori.
      </Text>
      <Menu>
        <ColumnHeadings />
        {rows.map((row) => (
          <ResultRow
            key={row.match.id}
            row={row}
            boxPropsOf={boxPropsOf}
            isSaving={saving.isPending}
            onChange={(entry) => change(row.match, entry)}
            onScorers={() => openScorers(row.match)}
          />
        ))}
      </Menu>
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
