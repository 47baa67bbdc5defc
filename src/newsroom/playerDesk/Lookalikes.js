import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { teamTitleOfPlayer } from "../../football/pickers/labels.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { colors } from "../../theme/tokens.js";
import { Menu } from "../desk/Menu.js";
import { useStaffNames } from "../desk/useStaff.js";

function LookalikeRow({ player }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const nameOf = useStaffNames();
  const facts = [teamTitleOfPlayer(player), player.birthYear].filter(Boolean).join(" · ");
  const row = player.hidden
    ? { icon: "eye-off-outline", title: player.name }
    : { icon: "eye-outline", title: player.name, color: colors.amber };

  if (player.ownerId !== userId) {
    return <ListRow {...row} subtitle={`${facts}\nVisibile: chiedi a ${nameOf(player.ownerId)}`} />;
  }
  return (
    <ListRow
      {...row}
      subtitle={`${facts}\n${player.hidden ? "Nascosto" : "Visibile: se è lui, nascondilo"}`}
      onPress={() => navigation.push("PlayerDesk", { playerId: player.id })}
    />
  );
}

/** The other players through whom a hidden one's name may still be public. */
export function Lookalikes({ playerId }) {
  const { data = [], error } = useServerQuery("newsroom.listLookalikes", { playerId });
  return (
    <>
      <ErrorNotice error={error} />
      <Menu label="Schede che gli somigliano">
        {data.map((player) => (
          <LookalikeRow key={player.id} player={player} />
        ))}
      </Menu>
    </>
  );
}
