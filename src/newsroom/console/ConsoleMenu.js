import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView } from "react-native";
import { isLive } from "../../../functions/domain/match/status.js";
import { SECOND } from "../../../functions/domain/time.js";
import { IconButton } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { Sheet } from "../../components/Sheet.js";
import { useNow } from "../../hooks/useNow.js";
import { colors } from "../../theme/tokens.js";
import { SUSPEND_QUESTION, TAKE_BACK_QUESTION } from "../coveredMatch/questions.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { otherWhistlesOf } from "../coveredMatch/whistles.js";
import { useCommandKey } from "./useCommandKey.js";

function MenuSheet({ onClose }) {
  const { match, record } = useCoveredMatch();
  const navigation = useNavigation();
  const key = useCommandKey();
  const whistles = otherWhistlesOf({ match, record }, useNow(5 * SECOND));

  function open(route) {
    onClose();
    navigation.navigate(route, { matchId: match.id });
  }

  // The sheet stays under the question: on iOS a closing modal takes its dialog with it.
  function act(type, question) {
    key.mutate({ command: { type }, question }, { onSettled: () => onClose() });
  }

  return (
    <Sheet title="Altre azioni" onClose={onClose}>
      <ScrollView>
        <ListRow icon="people-outline" title="Distinte" onPress={() => open("Lineup")} />
        <ListRow
          icon="list-outline"
          title="Eventi e correzioni"
          onPress={() => open("MatchEvents")}
        />
        {match.status === "finished" && (
          <ListRow icon="time-outline" title="Minuti giocati" onPress={() => open("Minutes")} />
        )}
        <ListRow
          icon="git-commit-outline"
          title="Cronologia"
          onPress={() => open("MatchHistory")}
        />
        {isLive(match) && (
          <ListRow
            icon="pause-outline"
            title="Sospendi la partita"
            trailing={null}
            onPress={() => act("suspend", SUSPEND_QUESTION)}
          />
        )}
        {whistles.map(({ type, label, question }) => (
          <ListRow
            key={type}
            icon="flag-outline"
            title={label}
            trailing={null}
            onPress={() => act(type, question)}
          />
        ))}
        {match.homeScore !== null && (
          <ListRow
            icon="refresh-outline"
            color={colors.red}
            title="Azzera la partita"
            subtitle="Se è iniziata per errore, o non era questa."
            trailing={null}
            onPress={() => act("takeBack", TAKE_BACK_QUESTION)}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

/** The rare acts, kept away from the thumb. */
export function ConsoleMenu() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Altre azioni" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
