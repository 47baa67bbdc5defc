import { Button } from "../components/Button.js";
import { Page } from "../components/Page.js";
import { QueryList } from "../components/QueryList.js";
import { BoughtMatchCard } from "../features/media/BoughtMatchCard.js";
import { GuestNotice } from "../features/media/GuestNotice.js";
import { useMyMedia } from "../features/media/useMyMedia.js";
import { useAccount } from "../hooks/useAccount.js";

export default function MyMediaScreen({ navigation }) {
  const myMedia = useMyMedia();
  const { isGuest, userId } = useAccount();
  const openCalendar = () => navigation.popTo("Tabs", { screen: "Calendar" });

  return (
    <Page title="I miei acquisti" query={myMedia}>
      <QueryList
        query={myMedia}
        header={isGuest && myMedia.data?.length > 0 && <GuestNotice />}
        renderItem={({ item }) => <BoughtMatchCard group={item} />}
        initialNumToRender={3}
        footer={
          userId === null && (
            <Button
              variant="plain"
              compact
              label="Hai già acquistato? Accedi"
              onPress={() => navigation.navigate("SignIn")}
            />
          )
        }
        empty={{
          icon: "images-outline",
          title: "Nessun acquisto",
          sentence: "Foto e video si acquistano dalla scheda Media di ogni partita.",
          action: { label: "Vai al calendario", onPress: openCalendar },
        }}
      />
    </Page>
  );
}
