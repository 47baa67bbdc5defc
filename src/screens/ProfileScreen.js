import Constants from "expo-constants";
import { Card } from "../components/Card.js";
import { Divider } from "../components/Layout.js";
import { LegalLinks } from "../components/LegalLinks.js";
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
      <Card list>
        <ListRow
          icon="star-outline"
          title="Chi seguo"
          onPress={() => navigation.navigate("MyFollows")}
        />
        <Divider />
        <MyMediaRow />
      </Card>
      <NotificationSettingsCard />
      {!isEditor && (
        <Card list>
          <ListRow
            icon="key-outline"
            title="Ho un codice d'invito"
            subtitle="Per inviare i risultati della tua società"
            onPress={() => navigation.navigate("JoinClub")}
          />
        </Card>
      )}
      <LeaveCard />
      <LegalLinks />
      <Text variant="meta" align="center">
        Tribunetta {Constants.expoConfig?.version}
      </Text>
    </ScrollPage>
  );
}
