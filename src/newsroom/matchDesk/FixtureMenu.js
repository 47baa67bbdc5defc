import { useNavigation } from "@react-navigation/native";
import { PARTS, partsOwnedBy } from "../../../functions/domain/match/coverage.js";
import { isUnplayed } from "../../../functions/domain/match/resultEntry.js";
import { isLive } from "../../../functions/domain/match/status.js";
import { formatKickoff, matchTitleOf } from "../../football/matches/labels.js";
import { useToday } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { TAKE_BACK_QUESTION } from "../coveredMatch/questions.js";
import { useKeptMatch } from "../coveredMatch/useKeptMatch.js";
import { HandOverRow } from "../desk/HandOverRow.js";
import { DeleteRow } from "../desk/LifecycleRows.js";
import { LinkRow, Menu, TaskRow } from "../desk/Menu.js";
import { useSendCommand } from "./useSendCommand.js";

const POSTPONE_QUESTION = {
  title: "Rinviare la partita?",
  message: "Resta nella sua giornata come «Rinviata», finché non fissi il recupero.",
  confirmLabel: "Rinvia",
};

const NO_RECOVERY_QUESTION = {
  title: "Togliere la scritta «Recupero»?",
  message: "Giorno e orario restano questi: li cambi da «Modifica».",
  confirmLabel: "Togli",
};

function UndoPostponementRow({ match }) {
  const today = useToday();
  const send = useSendCommand(match);
  const { state } = useKeptMatch(match.id);
  const isPostponed = match.status === "postponed";
  if (!isPostponed && !state) return null;

  const earlier = isPostponed ? match : state.record.postponedFrom;
  const row = {
    icon: "arrow-undo-outline",
    run: () => send({ type: "undoPostponement" }, "Rinvio annullato."),
  };
  // Release 1.0.0 did not keep the day that a recovery was put off from.
  if (!earlier) {
    const subtitle = "Se è stata rinviata per errore";
    return (
      <TaskRow
        {...row}
        title="Non è un recupero"
        subtitle={subtitle}
        question={NO_RECOVERY_QUESTION}
      />
    );
  }

  const message = `Torna in calendario: ${formatKickoff(earlier, today)}`;
  const question = {
    title: "Annullare il rinvio?",
    message,
    confirmLabel: "Sì",
    cancelLabel: "No",
  };
  return (
    <TaskRow
      {...row}
      title="Annulla il rinvio"
      subtitle={message}
      question={isPostponed ? undefined : question}
    />
  );
}

/** When, whether and by whom a match is played: what is decided at a desk, not on the pitch. */
export function FixtureMenu({ match, editorId }) {
  const navigation = useNavigation();
  const send = useSendCommand(match);
  const params = { matchId: match.id };
  const isOwner = match.ownerId === editorId;
  const isDesk = match.competitionOwnerId === editorId;
  const isPutOff = match.status === "postponed" || (isUnplayed(match) && match.isRecovery);
  const ownedCount = partsOwnedBy(editorId, match).length;

  return (
    <Menu label="Partita">
      {isOwner && ["postponed", "suspended"].includes(match.status) && (
        <LinkRow
          icon="calendar-outline"
          title="Fissa il recupero"
          to="RescheduleForm"
          params={params}
        />
      )}
      {isOwner && isPutOff && <UndoPostponementRow match={match} />}
      {isOwner && (
        <LinkRow
          icon="create-outline"
          title="Modifica"
          subtitle={
            isDesk && !match.stage ? "Giorno, orario, campo e squadre" : "Giorno, orario e campo"
          }
          to="MatchForm"
          params={params}
        />
      )}
      {isOwner && match.status === "scheduled" && (
        <TaskRow
          icon="rainy-outline"
          title="Rinvia"
          question={POSTPONE_QUESTION}
          run={() => send({ type: "postpone" }, "Partita rinviata.")}
        />
      )}
      {isOwner && isDesk && !isLive(match) && (
        <LinkRow
          icon="hammer-outline"
          title="Risultato a tavolino"
          to="AwardForm"
          params={params}
        />
      )}
      <LinkRow icon="eye-outline" title="Vedi come i lettori" to="Match" params={params} />
      {!isDesk && ownedCount > 0 && (
        <HandOverRow kind="match" id={match.id} onDone={() => navigation.goBack()} />
      )}
      {isOwner && !isUnplayed(match) && (isDesk || !match.awarded) && (
        <TaskRow
          icon="refresh-outline"
          color={colors.red}
          title="Azzera la partita"
          subtitle="Se il risultato è finito sulla partita sbagliata"
          question={TAKE_BACK_QUESTION}
          run={() => send({ type: "takeBack" }, "La partita è di nuovo da giocare.")}
        />
      )}
      {isDesk && ownedCount === PARTS.length && isUnplayed(match) && (
        <DeleteRow kind="match" id={match.id} name={matchTitleOf(match)} />
      )}
    </Menu>
  );
}
