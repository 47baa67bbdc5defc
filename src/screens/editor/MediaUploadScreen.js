import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { PhotoGrid } from "../../features/media/PhotoGrid.js";
import { useMatchPhotos, useMatchVideo } from "../../features/media/useMatchMedia.js";
import { VideoRow } from "../../features/media/VideoRow.js";
import { matchTitleOf } from "../../football/matches/labels.js";
import { matchSource } from "../../football/matches/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { AddMediaCard } from "../../newsroom/uploads/AddMediaCard.js";
import { CheckButtons } from "../../newsroom/uploads/CheckButtons.js";
import { SalesCard } from "../../newsroom/uploads/SalesCard.js";
import { isUnderWay } from "../../newsroom/uploads/uploadStatus.js";
import { UploadsCard } from "../../newsroom/uploads/UploadsCard.js";
import { useMatchUploads } from "../../newsroom/uploads/useMatchUploads.js";
import { useWithdrawal } from "../../newsroom/uploads/useWithdrawal.js";
import { WithdrawnCard } from "../../newsroom/uploads/WithdrawnCard.js";
import { colors } from "../../theme/tokens.js";

const NO_PHOTOS = {
  icon: "camera-outline",
  title: "Nessuna foto in vendita",
  sentence: "Conferma le liberatorie e carica le foto: alla filigrana pensiamo noi.",
};

export default function MediaUploadScreen({ route }) {
  const { matchId } = route.params;
  const { data: match } = useFirestoreQuery(matchSource(matchId));
  const { data: video } = useMatchVideo(matchId);
  const photos = useMatchPhotos(matchId);
  const sold = useServerQuery("media.listSales", { matchId });
  const withdrawn = useServerQuery("media.listWithdrawn", { matchId });
  const { uploads, queue, picking } = useMatchUploads(matchId, match);
  const { chosenIds, toggle, withdraw, removeForEveryone, isBusy } = useWithdrawal(matchId);
  const isSendingVideo = uploads.some((upload) => upload.kind === "video" && isUnderWay(upload));

  const header = (
    <>
      <AddMediaCard picking={picking} hasVideo={Boolean(video)} isSendingVideo={isSendingVideo} />
      {uploads.length > 0 && <UploadsCard uploads={uploads} queue={queue} />}
      {photos.data && <ErrorNotice error={sold.error ?? withdrawn.error} />}
      {sold.data?.purchaseCount > 0 && <SalesCard {...sold.data} />}
      {withdrawn.data?.length > 0 && (
        <WithdrawnCard items={withdrawn.data} disabled={isBusy} onRemove={removeForEveryone} />
      )}
      {(video || photos.data?.length > 0) && <SectionLabel>In vendita</SectionLabel>}
      {match && <CheckButtons match={match} video={video} hasPhotos={photos.data?.length > 0} />}
      {video && (
        <Card list>
          <VideoRow video={video}>
            <IconButton
              icon="trash-outline"
              color={colors.red}
              label="Togli il video dalla vendita"
              disabled={isBusy}
              onPress={() => withdraw([video.id])}
            />
          </VideoRow>
          <Divider />
          <ListRow
            icon="ban-outline"
            color={colors.red}
            title="Rimuovi il video per tutti"
            trailing={null}
            disabled={isBusy}
            onPress={() => removeForEveryone([video.id])}
          />
        </Card>
      )}
    </>
  );
  const footer = chosenIds.length > 0 && (
    <>
      <Button
        variant="secondary"
        label={`Togli ${chosenIds.length} foto dalla vendita`}
        busy={isBusy}
        onPress={() => withdraw(chosenIds)}
      />
      <Button
        variant="destructive"
        compact
        label="Rimuovi per tutti"
        disabled={isBusy}
        onPress={() => removeForEveryone(chosenIds)}
      />
    </>
  );

  return (
    <Page
      title="Foto e video"
      subtitle={match && matchTitleOf(match)}
      query={photos}
      footer={footer}
    >
      <PhotoGrid
        query={photos}
        chosenIds={chosenIds}
        loadsAhead
        onPress={toggle}
        header={header}
        empty={NO_PHOTOS}
      />
    </Page>
  );
}
