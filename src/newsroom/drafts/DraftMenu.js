import { useCall } from "../../hooks/useServer.js";
import { colors } from "../../theme/tokens.js";
import { Menu, TaskRow } from "../desk/Menu.js";

export const DISCARD_QUESTION = {
  title: "Scartare le modifiche?",
  message: "Quello che hai scritto su questo telefono e non hai salvato andrà perso.",
  confirmLabel: "Scarta",
  destructive: true,
};

const WITHDRAW_QUESTION = {
  title: "Ritirare dalla pubblicazione?",
  message: "I lettori non vedranno più questo testo. A te resta come bozza.",
  confirmLabel: "Ritira",
  destructive: true,
};

/** What else can be done to a text, under its fields. `children` are more rows. */
export function DraftMenu({ id, kind, draft, isPublished, children }) {
  const call = useCall();
  return (
    <Menu label="Altre azioni">
      {draft.isUnsaved && (
        <TaskRow
          icon="arrow-undo-outline"
          title="Scarta le modifiche"
          question={DISCARD_QUESTION}
          run={draft.discard}
        />
      )}
      {isPublished && (
        <TaskRow
          icon="eye-off-outline"
          title="Ritira dalla pubblicazione"
          color={colors.red}
          question={WITHDRAW_QUESTION}
          run={() => call(kind.actions.withdraw, { id })}
        />
      )}
      {children}
    </Menu>
  );
}
