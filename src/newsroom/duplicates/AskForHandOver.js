import { ListRow } from "../../components/ListRow.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useCall } from "../../hooks/useServer.js";
import { Menu, TaskRow } from "../desk/Menu.js";
import { useStaffNames } from "../desk/useStaff.js";
import { sentRequestsSource } from "./queries.js";

/** Lets an editor ask for a colleague's "player" or "team", and shows the answer. */
export function AskForHandOver({ kind, entity: { id, ownerId } }) {
  const call = useCall();
  const owner = useStaffNames()(ownerId);
  const { data: requests = [] } = useLiveQuery(sentRequestsSource(useAccount().userId, id));
  const sent = requests.find((request) => request.ownerId === ownerId);

  return (
    <Menu>
      {sent && !sent.isDeclined ? (
        <ListRow
          icon="hourglass-outline"
          title="Richiesta inviata"
          subtitle={`Ora decide ${owner}`}
        />
      ) : (
        <TaskRow
          icon="hand-left-outline"
          title={sent ? "Chiedila di nuovo" : "Chiedi la scheda"}
          subtitle={sent ? `Richiesta rifiutata da ${owner}` : `Diventa tua se ${owner} accetta`}
          run={() => call("newsroom.askForHandOver", { kind, id })}
        />
      )}
    </Menu>
  );
}
