import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Notice } from "../../components/Notice.js";
import { useToast } from "../../components/Toast.js";
import { teamTitleOf } from "../../football/pickers/labels.js";
import { TeamPickerSheet } from "../../football/pickers/TeamPickerSheet.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useCall } from "../../hooks/useServer.js";
import { PASSES_TO_COLLEAGUE } from "../desk/labels.js";
import { LifecycleMenu } from "../desk/LifecycleMenu.js";
import { LinkRow, Menu, TaskRow } from "../desk/Menu.js";
import { OwnerNotice } from "../desk/OwnerNotice.js";
import { PickerTaskRow } from "../desk/PickerTaskRow.js";
import { AskForHandOver } from "../duplicates/AskForHandOver.js";
import { MergeMenu } from "../duplicates/MergeMenu.js";
import { PictureEditor } from "../uploads/PictureEditor.js";

const HIDE_ROW = {
  icon: "eye-off-outline",
  title: "Nascondi il giocatore",
  subtitle: "Su richiesta della famiglia",
  question: {
    title: "Nascondere il giocatore?",
    message:
      "Tutti gli altri vedranno solo le iniziali e non lo troveranno cercando. La sua foto viene eliminata. Vale anche per i suoi doppioni tra i tuoi giocatori.",
    confirmLabel: "Nascondi",
    destructive: true,
  },
};

const SHOW_ROW = {
  icon: "eye-outline",
  title: "Mostra di nuovo il nome",
  question: {
    title: "Mostrare di nuovo il nome?",
    message: "Tornerà pubblico ovunque. Fallo solo se la famiglia è d'accordo.",
    confirmLabel: "Mostra",
  },
  done: "Il nome è di nuovo visibile.",
};

const FIGURES_STAY = "Gol e presenze di prima restano alla squadra per cui li ha fatti.";

function TransferRow({ player: { id: playerId, teamId } }) {
  const { userId } = useAccount();
  const call = useCall();
  const toast = useToast();
  const transfer = useMutation({
    mutationFn: (team) => call("newsroom.transferPlayer", { playerId, teamId: team.id }),
    onSuccess: () => toast("Trasferimento registrato."),
  });
  const questionFor = (team) => ({
    title: `Trasferire a «${teamTitleOf(team)}»?`,
    message: team.ownerId === userId ? FIGURES_STAY : `${FIGURES_STAY} ${PASSES_TO_COLLEAGUE}`,
    confirmLabel: "Trasferisci",
  });
  const rowPropsOf = (team) => team.id === teamId && { subtitle: "Gioca già qui", onPress: null };

  return (
    <PickerTaskRow
      icon="swap-horizontal-outline"
      title="Trasferisci"
      subtitle="In un'altra società o categoria"
      Picker={TeamPickerSheet}
      pickerTitle="Trasferisci a"
      pickerProps={{ rowPropsOf }}
      questionFor={questionFor}
      mutation={transfer}
    />
  );
}

function PrivacyMenu({ player: { id: playerId, hidden } }) {
  const navigation = useNavigation();
  const call = useCall();
  const openReview = ({ id }) => navigation.navigate("ArticlesToReview", { playerId: id });

  return (
    <Menu label="Tutela dei minori">
      {hidden && (
        <LinkRow
          icon="newspaper-outline"
          title="Articoli da rivedere"
          subtitle="E le schede che gli somigliano"
          to="ArticlesToReview"
          params={{ playerId }}
        />
      )}
      <TaskRow
        {...(hidden ? SHOW_ROW : { ...HIDE_ROW, onDone: openReview })}
        run={() => call("newsroom.setPlayerHidden", { playerId, hidden: !hidden })}
      />
    </Menu>
  );
}

/** `player` is the public document. */
export function PlayerDesk({ player }) {
  const isOwner = player.ownerId === useAccount().userId;
  const params = { playerId: player.id };
  if (!isOwner) {
    return (
      <>
        <OwnerNotice ownerId={player.ownerId} />
        <AskForHandOver kind="player" entity={player} />
      </>
    );
  }

  return (
    <>
      {player.hidden ? (
        <Notice icon="eye-off-outline">
          Nascosto: al posto del nome, tutti gli altri leggono solo «{player.name}».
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
        <TransferRow player={player} />
        <LinkRow icon="eye-outline" title="Vedi come i lettori" to="Player" params={params} />
      </Menu>
      <PrivacyMenu player={player} />
      <MergeMenu kind="player" entity={player} />
      <LifecycleMenu kind="player" entity={player} />
    </>
  );
}
