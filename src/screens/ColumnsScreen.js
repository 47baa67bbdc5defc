import { useState } from "react";
import { CATEGORY_LABELS } from "../../functions/domain/teams/categories.js";
import { COLUMN_LABELS } from "../../functions/domain/writing/column.js";
import { IconButton } from "../components/Button.js";
import { Chips } from "../components/Chips.js";
import { optionsOf } from "../components/forms/ChoiceField.js";
import { Page } from "../components/Page.js";
import { QueryList } from "../components/QueryList.js";
import { Segments } from "../components/Segments.js";
import { ColumnCard } from "../features/columns/ColumnCard.js";
import { categoryTopsSource, latestColumnsSource } from "../features/columns/queries.js";
import { useAccount } from "../hooks/useAccount.js";
import { usePagedQuery } from "../hooks/useFirestore.js";

const CATEGORY_OPTIONS = [{ value: null, label: "Tutte" }, ...optionsOf(CATEGORY_LABELS)];

const NO_ENTRIES = {
  top5plus1: {
    icon: "podium-outline",
    title: "Ancora nessuna Top 5+1",
    sentence: "Dopo ogni giornata la redazione sceglie i cinque migliori, più uno.",
  },
  gemme: {
    icon: "diamond-outline",
    title: "Ancora nessuna Gemma",
    sentence: "Qui la redazione racconta i talenti più promettenti della regione.",
  },
};

export default function ColumnsScreen({ navigation }) {
  const { isEditor } = useAccount();
  const [kind, setKind] = useState("top5plus1");
  const [category, setCategory] = useState(null);
  const isFiltered = kind === "top5plus1" && category !== null;
  const source = isFiltered ? categoryTopsSource(category) : latestColumnsSource(kind);
  const columns = usePagedQuery(source);

  const showAll = {
    label: "Tutte le categorie",
    variant: "secondary",
    onPress: () => setCategory(null),
  };
  const toolbar = (
    <>
      <Segments options={optionsOf(COLUMN_LABELS)} value={kind} onChange={setKind} />
      {kind === "top5plus1" && (
        <Chips
          label="Categoria"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      )}
    </>
  );
  const actions = isEditor && (
    <IconButton
      icon="create-outline"
      label="Le mie rubriche"
      onPress={() => navigation.navigate("MyColumns")}
    />
  );

  return (
    <Page title="Rubriche" query={columns} toolbar={toolbar} actions={actions}>
      <QueryList
        key={source.key.join()}
        query={columns}
        empty={{ ...NO_ENTRIES[kind], action: isFiltered && showAll }}
        renderItem={({ item }) => <ColumnCard column={item} />}
      />
    </Page>
  );
}
