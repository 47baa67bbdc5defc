import { SearchBox } from "../../components/SearchBox.js";
import { Sheet } from "../../components/Sheet.js";
import { SheetList } from "./SheetList.js";

export const NOTHING_FOUND = {
  icon: "search-outline",
  title: "Nessun risultato",
  sentence: "Prova con un altro nome, o con meno lettere.",
};

/** A search over a list, from which one entity is picked. `search` is `{ typed, type, query }`. */
export function PickerSheet({
  search,
  searchLabel,
  items,
  EntityRow,
  rowPropsOf,
  onPick,
  empty,
  children,
  ...sheet
}) {
  return (
    <Sheet tall {...sheet}>
      <SearchBox label={searchLabel} value={search.typed} onChange={search.type} />
      <SheetList
        query={search.query}
        items={items}
        empty={empty ?? NOTHING_FOUND}
        renderItem={({ item }) => (
          <EntityRow entity={item} onPress={() => onPick(item)} {...rowPropsOf?.(item)} />
        )}
      />
      {children}
    </Sheet>
  );
}
