import { Button } from "../components/Button.js";
import { Page } from "../components/Page.js";
import { QueryList } from "../components/QueryList.js";
import { usePendingMedia } from "../features/billing/usePendingPayments.js";
import { BoughtMatchCard } from "../features/media/BoughtMatchCard.js";
import { CreditCards } from "../features/media/CreditCards.js";
import { GuestNotice } from "../features/media/GuestNotice.js";
import { PendingPaymentsCard } from "../features/media/PendingPaymentsCard.js";
import { useCredits } from "../features/media/useCredits.js";
import { useForgetRemovedPhotos } from "../features/media/useForgetRemovedPhotos.js";
import { useMyMedia } from "../features/media/useMyMedia.js";
import { useAccount } from "../hooks/useAccount.js";

export default function MyMediaScreen({ navigation }) {
  const myMedia = useMyMedia();
  const credits = useCredits();
  const payments = usePendingMedia();
  const { isGuest, userId } = useAccount();
  useForgetRemovedPhotos(credits);

  const isAnyOpen = credits.length + payments.length > 0;
  const isGuestBuyer = isGuest && myMedia.data?.length > 0;
  const header = (isAnyOpen || isGuestBuyer) && (
    <>
      <CreditCards credits={credits} />
      <PendingPaymentsCard payments={payments} />
      {isGuest && <GuestNotice />}
    </>
  );
  const openCalendar = () => navigation.popTo("Tabs", { screen: "Calendar" });
  const nothingBought = {
    icon: "images-outline",
    title: "Nessun acquisto",
    sentence: "Foto e video si acquistano dalla scheda Media di ogni partita.",
    action: { label: "Vai al calendario", onPress: openCalendar },
  };

  return (
    <Page title="I miei acquisti" query={myMedia}>
      <QueryList
        query={myMedia}
        header={header}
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
        empty={isAnyOpen ? null : nothingBought}
      />
    </Page>
  );
}
