import Constants from "expo-constants";
import { LegalLinks } from "../components/LegalLinks.js";
import { ListCard } from "../components/ListCard.js";
import { ListRow } from "../components/ListRow.js";
import { ScrollPage } from "../components/Page.js";
import { Text } from "../components/Text.js";
import { AccountCard } from "../features/account/AccountCard.js";
import { LeaveCard } from "../features/account/LeaveCard.js";
import { NotificationSettingsCard } from "../features/alerts/NotificationSettingsCard.js";
import { SubscriptionCard } from "../features/billing/SubscriptionCard.js";
import { MyMediaRow } from "../features/media/MyMediaRow.js";
import { useAccount } from "../hooks/useAccount.js";

export default function ProfileScreen({ navigation }) {
  const { isEditor } = useAccount();
  return (
    <ScrollPage title="Profilo">
      <AccountCard />
      <SubscriptionCard />
      <ListCard>
        <ListRow
          icon="star-outline"
          title="Chi seguo"
          onPress={() => navigation.navigate("MyFollows")}
        />
        <MyMediaRow />
      </ListCard>
      <NotificationSettingsCard />
      {!isEditor && (
        <ListCard>
          <ListRow
            icon="key-outline"
            title="Ho un codice d'invito"
            subtitle="Per inviare i risultati della tua società"
            onPress={() => navigation.navigate("JoinClub")}
          />
        </ListCard>
      )}
      <LeaveCard />
      <LegalLinks />
      <Text variant="meta" align="center">
        Tribunetta {Constants.expoConfig?.version}
      </Text>
    </ScrollPage>
  );
}
