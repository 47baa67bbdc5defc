import { useMutation } from "@tanstack/react-query";
import { Notice } from "../../components/Notice.js";
import { useToast } from "../../components/Toast.js";
import { teamTitleOf } from "../../football/pickers/labels.js";
import { TeamPickerSheet } from "../../football/pickers/TeamPickerSheet.js";
import { useCall } from "../../hooks/useServer.js";
import { LifecycleMenu } from "../desk/LifecycleMenu.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { PickerTaskRow } from "../desk/PickerTaskRow.js";
import { PictureEditor } from "../uploads/PictureEditor.js";
import { PrivacyMenu } from "./PrivacyMenu.js";

function TransferRow({ playerId }) {
  const call = useCall();
  const toast = useToast();
  const transfer = useMutation({
    mutationFn: (team) => call("newsroom.transferPlayer", { playerId, teamId: team.id }),
    onSuccess: () => toast("Trasferimento registrato."),
  });
  const questionFor = (team) => ({
    title: `Trasferire a «${teamTitleOf(team)}»?`,
    message: "Gol e presenze di prima restano alla squadra per cui li ha fatti.",
    confirmLabel: "Trasferisci",
  });

  return (
    <PickerTaskRow
      icon="swap-horizontal-outline"
      title="Trasferisci"
      subtitle="In un'altra società o categoria"
      Picker={TeamPickerSheet}
      pickerTitle="Trasferisci a"
      questionFor={questionFor}
      mutation={transfer}
    />
  );
}

/** All that a player's owner can do. `player` is the public document. */
export function PlayerDesk({ player }) {
  const params = { playerId: player.id };
  return (
    <>
      {player.hidden ? (
        <Notice icon="eye-off-outline">
          Nascosto: tutti gli altri leggono solo «{player.name}».
        </Notice>
      ) : (
        <PictureEditor kind="playerPhoto" entity={player} />
      )}
      <Menu>
        <LinkRow
          icon="create-outline"
          title="Modifica"
          subtitle="Nome, anno, ruolo e punti di forza"
          to="PlayerForm"
          params={params}
        />
        <TransferRow playerId={player.id} />
        <LinkRow icon="eye-outline" title="Vedi come i lettori" to="Player" params={params} />
      </Menu>
      <PrivacyMenu player={player} />
      <LifecycleMenu kind="player" entity={player} />
    </>
  );
}
