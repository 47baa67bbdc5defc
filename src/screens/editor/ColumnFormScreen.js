import { COLUMN_LABELS } from "../../../functions/domain/writing/column.js";
import { ColumnArticle } from "../../features/columns/ColumnArticle.js";
import { useCall } from "../../hooks/useServer.js";
import { HandOverRow } from "../../newsroom/desk/HandOverRow.js";
import { TaskRow } from "../../newsroom/desk/Menu.js";
import { COLUMN_DRAFT } from "../../newsroom/drafts/draftKinds.js";
import { DraftPage } from "../../newsroom/drafts/DraftPage.js";
import { blankColumn, ColumnFields } from "../../newsroom/writing/ColumnFields.js";
import { colors } from "../../theme/tokens.js";

const DELETE_QUESTION = {
  title: "Eliminare l'articolo?",
  message: "Sparisce per te e per i lettori, e non si può recuperare.",
  confirmLabel: "Elimina",
  destructive: true,
};

/** A new entry is opened with a fresh `columnId` and its `kind`. */
export default function ColumnFormScreen({ route }) {
  const { columnId, kind } = route.params;
  const call = useCall();

  const menuRows = (close) => [
    <HandOverRow key="handOver" kind="column" id={columnId} onDone={close} />,
    <TaskRow
      key="remove"
      icon="trash-outline"
      title="Elimina l'articolo"
      color={colors.red}
      question={DELETE_QUESTION}
      run={() => call("columns.remove", { id: columnId })}
      done="Articolo eliminato."
      onDone={close}
    />,
  ];

  return (
    <DraftPage
      id={columnId}
      kind={COLUMN_DRAFT}
      title={COLUMN_LABELS[kind] ?? "Rubrica"}
      blank={blankColumn(kind ?? "gemme")}
      Fields={ColumnFields}
      Preview={ColumnArticle}
      menuRows={menuRows}
    />
  );
}
