import { useNavigation } from "@react-navigation/native";
import { useCall } from "../../hooks/useServer.js";
import { LinkRow, Menu, TaskRow } from "../desk/Menu.js";

const HIDE = {
  icon: "eye-off-outline",
  title: "Nascondi il giocatore",
  subtitle: "Su richiesta della famiglia",
  question: {
    title: "Nascondere il giocatore?",
    message:
      "Tutti gli altri vedranno solo le iniziali e non lo troveranno cercando. La sua foto viene eliminata.",
    confirmLabel: "Nascondi",
    destructive: true,
  },
};

const SHOW = {
  icon: "eye-outline",
  title: "Mostra di nuovo il nome",
  question: {
    title: "Mostrare di nuovo il nome?",
    message: "Tornerà pubblico ovunque. Fallo solo se la famiglia è d'accordo.",
    confirmLabel: "Mostra",
  },
  done: "Il nome è di nuovo visibile.",
};

export function PrivacyMenu({ player: { id: playerId, hidden } }) {
  const navigation = useNavigation();
  const call = useCall();
  const openReview = () => navigation.navigate("ArticlesToReview", { playerId });

  return (
    <Menu label="Tutela dei minori">
      {hidden && (
        <LinkRow
          icon="newspaper-outline"
          title="Articoli da rivedere"
          to="ArticlesToReview"
          params={{ playerId }}
        />
      )}
      <TaskRow
        {...(hidden ? SHOW : { ...HIDE, onDone: openReview })}
        run={() => call("newsroom.setPlayerHidden", { playerId, hidden: !hidden })}
      />
    </Menu>
  );
}
