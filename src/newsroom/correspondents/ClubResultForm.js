import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { clubResultSchema } from "../../../functions/domain/proposals/clubResults.js";
import { invalidInput } from "../../../functions/domain/refusal.js";
import { parseInput } from "../../../functions/domain/schema.js";
import { Button } from "../../components/Button.js";
import { FieldsPage } from "../../components/forms/FieldsPage.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { Crest } from "../../football/teams/Crest.js";
import { useKeptOnPhone } from "../../hooks/useKeptOnPhone.js";
import { useServices } from "../../hooks/useServices.js";
import { describeScorer } from "../coveredMatch/describe.js";
import { newDeskEntry, newPlayersIn } from "../coveredMatch/deskCommands.js";
import { Menu } from "../desk/Menu.js";
import { useOutbox, useUnsentEntries } from "../outbox/useOutbox.js";
import { commandOf, confirmationOf, entrySchema, faultOf, rowFaultOf } from "../results/entries.js";
import { ColumnHeadings, ResultRow } from "../results/ResultRow.js";
import { ScorersSheet } from "../results/ScorersSheet.js";
import { hasScore, matchOfRow } from "../results/tieEntries.js";
import { useScoreBoxes } from "../results/useScoreBoxes.js";
import { useLastEntry } from "./useLastEntry.js";

const KEPT = { name: "clubResult", schema: entrySchema };

/** What is typed and not yet sent, or null. It outlasts the app, but not a swap of the teams. */
function useTypedEntry({ id, homeTeamId, awayTeamId }) {
  const kept = useKeptOnPhone(KEPT, `${id}:${homeTeamId}:${awayTeamId}`);
  return {
    typed: kept.value ?? null,
    setTyped: kept.keep,
    isRestored: Boolean(kept.found),
    forget: () => kept.keep(null),
  };
}

function ScorersMenu({ row: { match, entry }, onOpen }) {
  const namesOn = (side) => (entry.scorers?.[side] ?? []).map(describeScorer).join(", ");
  const sides = faultOf(entry)
    ? []
    : SIDES.filter((side) => Number(entry[side]) > 0 || namesOn(side));

  return (
    <Menu label="Marcatori">
      {sides.map((side) => (
        <ListRow
          key={side}
          label={`Marcatori ${teamOn(match, side).name}`}
          leading={<Crest team={teamOn(match, side)} size={32} />}
          title={teamOn(match, side).name}
          subtitle={namesOn(side) || "Tocca per indicarli, se li sai"}
          onPress={() => onOpen(side)}
        />
      ))}
    </Menu>
  );
}

/** A correspondent's result. It goes into the outbox, in the place of one that still waits there. */
export function ClubResultForm({ match: storedMatch, side, ...page }) {
  const { dialogs } = useServices();
  const outbox = useOutbox();
  // If the desk swaps the teams meanwhile, the digits must not change sides with them.
  const [match] = useState(storedMatch);
  const waiting = useUnsentEntries(match.id);
  const lastEntry = useLastEntry(match);
  const { typed, setTyped, isRestored, forget } = useTypedEntry(match);
  const [scorersSide, setScorersSide] = useState(null);
  const row = { match, entry: typed ?? lastEntry, isOpen: true };
  const boxPropsOf = useScoreBoxes([row], (_, entry) => setTyped(entry));
  const close = useLeaveGuard(typed !== null, { onLeave: forget });

  const sending = useMutation({
    mutationFn() {
      if (rowFaultOf(row)) throw invalidInput(rowFaultOf(row));
      const entry = newDeskEntry(match, commandOf(row));
      const clubResult = { teamIds: match.teamIds, newPlayers: newPlayersIn(row.entry) };
      parseInput(clubResultSchema, { ...entry, ...clubResult });
      outbox.drop(waiting.map(({ id }) => id));
      outbox.add([{ ...entry, clubResult }]);
    },
    onSuccess() {
      forget();
      close();
    },
  });

  async function send() {
    const question = confirmationOf([{ ...row, match: matchOfRow(row) }]);
    if (!question || (await dialogs.confirm(question))) sending.mutate();
  }

  function openScorers(chosenSide) {
    Keyboard.dismiss();
    setScorersSide(chosenSide);
  }

  const footer = (
    <>
      <ErrorNotice error={sending.error} />
      <Button
        icon="paper-plane"
        label="Invia alla redazione"
        disabled={!hasScore(row.entry)}
        onPress={send}
      />
    </>
  );

  return (
    <FieldsPage closeLabel="Annulla" footer={footer} {...page}>
      {isRestored && <Notice>{"Qui c'è il risultato che non avevi ancora inviato."}</Notice>}
      <Menu>
        <ColumnHeadings />
        <ResultRow
          row={row}
          boxPropsOf={boxPropsOf}
          onChange={setTyped}
          onScorers={() => openScorers(side)}
        />
      </Menu>
      <Text variant="meta">Per 10 gol o più, tocca di nuovo la casella e aggiungi la cifra.</Text>
      <ScorersMenu row={row} onOpen={openScorers} />
      <Text variant="meta">
        {"Puoi inviarlo anche senza segnale: parte appena torna, con l'app aperta."}
      </Text>
      {scorersSide && (
        <ScorersSheet
          match={match}
          entry={row.entry}
          firstSide={scorersSide}
          onChange={setTyped}
          onClose={() => setScorersSide(null)}
        />
      )}
    </FieldsPage>
  );
}
