import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { spelledOut } from "../../../functions/domain/dayLabels.js";
import { dayOf } from "../../../functions/domain/time.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { useCall, useServerQuery } from "../../hooks/useServer.js";
import { Menu, TaskRow } from "../desk/Menu.js";
import { MERGEABLE_KINDS } from "./mergeableKinds.js";

function UndoRow({ kind, merge: { id, gone, mergedAt }, isHidden }) {
  const call = useCall();
  const facts = [gone.name, ...MERGEABLE_KINDS[kind].factsOf(gone)].filter(Boolean).join(" · ");
  const consequences = [
    `«${gone.name}» torna una scheda a sé, con ciò che aveva prima.`,
    "Ciò che si è aggiunto dopo resta qui.",
    isHidden && "Restano nascosti tutti e due.",
  ];
  return (
    <TaskRow
      icon="git-branch-outline"
      title="Annulla l'unione"
      subtitle={`${facts}\nUnita ${spelledOut(dayOf(mergedAt))}`}
      question={{
        title: "Separare le due schede?",
        message: consequences.filter(Boolean).join(" "),
        confirmLabel: "Separa",
      }}
      run={() => call("newsroom.undoMerge", { id })}
      done="Le schede sono di nuovo due."
    />
  );
}

/** Lets the owner of a "player" or "team" merge it with another, and undo the merges into it. */
export function MergeMenu({ kind, entity: { id, hidden, mergedIds = [] } }) {
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const { Picker } = MERGEABLE_KINDS[kind];
  // A hidden player's public document does not tell.
  const mayBeMerged = Boolean(hidden) || mergedIds.length > 0;
  const query = useServerQuery("newsroom.listMerges", { kind, id }, { enabled: mayBeMerged });
  const merges = (mayBeMerged && query.data) || [];

  function openPreview(other) {
    setIsPicking(false);
    navigation.navigate("Merge", { kind, keptId: id, goneId: other.id });
  }

  return (
    <>
      <Menu label="Doppioni">
        <ListRow
          icon="git-merge-outline"
          title="Unisci a un'altra scheda"
          subtitle="Prima vedi che cosa succede"
          onPress={() => setIsPicking(true)}
        />
        {merges.map((merge) => (
          <UndoRow key={merge.id} kind={kind} merge={merge} isHidden={hidden} />
        ))}
      </Menu>
      <ErrorNotice error={query.error} />
      {isPicking && (
        <Picker
          title="Qual è il doppione?"
          rowPropsOf={(other) => other.id === id && { subtitle: "Questa scheda", onPress: null }}
          onPick={openPreview}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
