import { Fragment } from "react";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Divider, Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { describeItem, VIDEO_TITLE } from "../../features/media/labels.js";
import { PhotoThumbnail } from "../../features/media/PhotoThumbnail.js";
import { Thumbnail } from "../../features/media/Thumbnail.js";
import { space } from "../../theme/tokens.js";

// Large enough to tell who is in the photo.
const THUMBNAIL_SIZE = 96;

function WithdrawnRow({ item, ...button }) {
  const isVideo = item.kind === "video";
  return (
    <Row gap={space.medium}>
      {isVideo ? (
        <Thumbnail icon="videocam-outline" size={THUMBNAIL_SIZE} />
      ) : (
        <PhotoThumbnail photo={item} size={THUMBNAIL_SIZE} />
      )}
      <Stack grow gap={space.small}>
        <Text variant="meta">{isVideo ? VIDEO_TITLE : `Foto ${describeItem(item)}`}</Text>
        <Button variant="destructive" compact label="Rimuovi per tutti" {...button} />
      </Stack>
    </Row>
  );
}

/** What is off sale and still with its buyers, for when consent is withdrawn later. */
export function WithdrawnCard({ items, disabled, onRemove }) {
  return (
    <Card title="Fuori vendita">
      <Text variant="meta">Li vede ancora chi li ha acquistati.</Text>
      {items.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          <WithdrawnRow item={item} disabled={disabled} onPress={() => onRemove([item.id])} />
        </Fragment>
      ))}
    </Card>
  );
}
