import { useNavigation } from "@react-navigation/native";
import { colors } from "../../theme/tokens.js";
import { TaskRow } from "./Menu.js";
import { useDeskMutation } from "./useDeskMutation.js";

const DELETE_ACTIONS = {
  competition: "deleteCompetition",
  team: "deleteTeam",
  player: "deletePlayer",
  match: "deleteMatch",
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
  const setArchived = useDeskMutation("setArchived");
  const run = () => setArchived.mutateAsync({ kind, id, archived: !archived });
  return <TaskRow {...(archived ? RESTORE : ARCHIVE)} run={run} />;
}

export function DeleteRow({ kind, id, name }) {
  const navigation = useNavigation();
  const deletion = useDeskMutation(DELETE_ACTIONS[kind]);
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
      run={() => deletion.mutateAsync({ id })}
      done="Scheda eliminata."
      onDone={() => navigation.goBack()}
    />
  );
}
