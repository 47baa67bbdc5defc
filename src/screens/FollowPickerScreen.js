import { useState } from "react";
import { CATEGORIES, CATEGORY_LABELS } from "../../functions/domain/teams/categories.js";
import { Chips } from "../components/Chips.js";
import { Page } from "../components/Page.js";
import { QueryList } from "../components/QueryList.js";
import { SearchBox } from "../components/SearchBox.js";
import { Segments } from "../components/Segments.js";
import { Text } from "../components/Text.js";
import { TargetRow } from "../features/follows/TargetRow.js";
import { TARGET_TYPES, TARGETS } from "../features/follows/targets.js";
import { useCandidates } from "../features/follows/useCandidates.js";
import { optionsOf } from "../components/forms/ChoiceField.js";

const CATEGORY_OPTIONS = optionsOf(CATEGORY_LABELS);
const TYPE_OPTIONS = [
  { value: null, label: "Tutto" },
  ...TARGET_TYPES.map((value) => ({ value, label: TARGETS[value].heading })),
];
const NO_RESULTS = {
  icon: "search-outline",
  title: "Nessun risultato",
  sentence: "Prova con l'inizio del nome o del cognome.",
};
const NO_SUGGESTIONS = {
  icon: "shield-outline",
  title: "Nessuna squadra in questa categoria",
  sentence: "Scegline un'altra, oppure cerca per nome.",
};

function renderItem({ item }) {
  return <TargetRow {...item} />;
}

export default function FollowPickerScreen({ route }) {
  const [typed, setTyped] = useState("");
  const [onlyType, setOnlyType] = useState(null);
  const [category, setCategory] = useState(CATEGORIES[0]);
  const candidates = useCandidates({ typed, onlyType, category });

  const toolbar = (
    <>
      <SearchBox
        label="Squadra, giocatore o girone"
        value={typed}
        onChange={setTyped}
        autoFocus={route.params?.startsTyping}
      />
      {candidates.isSearching ? (
        <Segments options={TYPE_OPTIONS} value={onlyType} onChange={setOnlyType} />
      ) : (
        <Chips
          label="Categoria"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      )}
    </>
  );
  const footer = candidates.mayHaveMore && candidates.data?.length > 0 && (
    <Text variant="meta" align="center">
      Non trovi chi cerchi? Scrivi il nome per intero.
    </Text>
  );

  return (
    <Page title="Cerca e segui" query={candidates} toolbar={toolbar}>
      <QueryList
        divided
        query={candidates}
        empty={candidates.isSearching ? NO_RESULTS : NO_SUGGESTIONS}
        footer={footer}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
      />
    </Page>
  );
}
