import { useNavigation } from "@react-navigation/native";
import { HandOverRow } from "./HandOverRow.js";
import { ArchiveRow, DeleteRow } from "./LifecycleRows.js";
import { Menu } from "./Menu.js";

/** What the owner of an entity, such as a "team", can do to be rid of it. */
export function LifecycleMenu({ kind, entity }) {
  const navigation = useNavigation();
  return (
    <Menu label="Scheda">
      <HandOverRow kind={kind} id={entity.id} onDone={() => navigation.goBack()} />
      <ArchiveRow kind={kind} entity={entity} />
      <DeleteRow kind={kind} id={entity.id} name={entity.name} />
    </Menu>
  );
}
