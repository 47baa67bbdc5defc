import { useNavigation } from "@react-navigation/native";
import { IconButton } from "../../components/Button.js";
import { Page } from "../../components/Page.js";
import { TAGLINE, Wordmark } from "../../components/Wordmark.js";
import { useEntitlement } from "../billing/useEntitlement.js";

export function HomePage(props) {
  const navigation = useNavigation();
  const { isSubscribed } = useEntitlement();
  const actions = (
    <>
      {isSubscribed && (
        <IconButton
          icon="podium-outline"
          label="Classifiche dei giocatori"
          onPress={() => navigation.navigate("Leaderboard")}
        />
      )}
      <IconButton
        icon="trophy-outline"
        label="Competizioni e classifiche"
        onPress={() => navigation.navigate("Competitions")}
      />
      <IconButton
        icon="search-outline"
        label="Cerca"
        onPress={() => navigation.navigate("FollowPicker", { startsTyping: true })}
      />
    </>
  );
  return <Page title={<Wordmark size={22} />} subtitle={TAGLINE} actions={actions} {...props} />;
}
