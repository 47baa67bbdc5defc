import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Chip, Chips } from "../../components/Chips.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { QueryList } from "../../components/QueryList.js";
import { SearchBox } from "../../components/SearchBox.js";
import { NOTHING_FOUND } from "../../football/pickers/PickerSheet.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { useOwned } from "../desk/useOwned.js";
import { OWNED_KINDS } from "./ownedKinds.js";

const EMPTY_SHELVES = {
  archived: {
    icon: "archive-outline",
    title: "L'archivio è vuoto",
    sentence: "Ciò che archivi resta nello storico, e da qui lo puoi ripristinare.",
  },
  hidden: {
    icon: "eye-off-outline",
    title: "Nessun giocatore nascosto",
    sentence: "Se una famiglia lo chiede, nascondi il giocatore dalla sua scheda.",
  },
};

export function OwnedList({ collectionName }) {
  const { EntityRow, form, related = [], ...kind } = OWNED_KINDS[collectionName];
  const navigation = useNavigation();
  const [typed, setTyped] = useState("");
  const [shelf, setShelf] = useState("active");
  const settled = useSettledValue(typed);
  // A hidden player's name is in no public document, so it cannot be searched for.
  const isSearchable = shelf !== "hidden";
  const text = isSearchable ? settled : "";

  const entities = useOwned(collectionName, { typed: text, shelf });
  const showsTool = kind.tool && shelf === "active" && typed === "";

  const action = { label: form.label, onPress: () => navigation.navigate(form.route, {}) };
  const header = (
    <>
      <SearchBox
        label={isSearchable ? kind.searchLabel : "Elencati per iniziali"}
        editable={isSearchable}
        value={isSearchable ? typed : ""}
        onChange={setTyped}
      />
      <Chips label="Mostra" options={optionsOf(kind.shelves)} value={shelf} onChange={setShelf}>
        {related.map((name) => (
          <Chip
            key={name}
            label={OWNED_KINDS[name].title}
            icon="chevron-forward"
            onPress={() => navigation.navigate("OwnedList", { collectionName: name })}
          />
        ))}
      </Chips>
      <Menu>{showsTool && <LinkRow {...kind.tool} />}</Menu>
    </>
  );

  return (
    <QueryList
      divided
      query={entities}
      header={header}
      empty={text ? NOTHING_FOUND : (EMPTY_SHELVES[shelf] ?? { ...kind.empty, action })}
      renderItem={({ item }) => (
        <EntityRow entity={item} onPress={() => navigation.navigate(...kind.routeOf(item))} />
      )}
    />
  );
}
