import { useNavigation } from "@react-navigation/native";
import { useCall } from "../../hooks/useServer.js";
import { colors } from "../../theme/tokens.js";
import { TaskRow } from "./Menu.js";

const DELETE_ACTIONS = {
  competition: "newsroom.deleteCompetition",
  ground: "newsroom.deleteGround",
  club: "newsroom.deleteClub",
  team: "newsroom.deleteTeam",
  player: "newsroom.deletePlayer",
  match: "newsroom.deleteMatch",
};

const ARCHIVE = {
  icon: "archive-outline",
  title: "Archivia",
  subtitle: "Esce da ricerche ed elenchi, resta nello storico",
  done: "Scheda archiviata.",
};

const RESTORE = {
  icon: "arrow-undo-outline",
  title: "Ripristina",
  subtitle: "Torna nelle ricerche e negli elenchi",
  done: "Scheda ripristinata.",
};

export function ArchiveRow({ kind, entity: { id, archived } }) {
  const call = useCall();
  const run = () => call("newsroom.setArchived", { kind, id, archived: !archived });
  return <TaskRow {...(archived ? RESTORE : ARCHIVE)} run={run} />;
}

export function DeleteRow({ kind, id, name }) {
  const navigation = useNavigation();
  const call = useCall();
  const question = {
    title: `Eliminare «${name}»?`,
    message: "L'eliminazione non si può annullare.",
    confirmLabel: "Elimina",
    destructive: true,
  };
  return (
    <TaskRow
      icon="trash-outline"
      color={colors.red}
      title="Elimina"
      question={question}
      run={() => call(DELETE_ACTIONS[kind], { id })}
      done="Scheda eliminata."
      onDone={() => navigation.goBack()}
    />
  );
}
