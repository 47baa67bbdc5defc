import { ScrollView, StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { Stack } from "../../components/Layout.js";
import { StatTiles } from "../../components/StatTiles.js";
import { Text } from "../../components/Text.js";
import { PhotoThumbnail } from "../../features/media/PhotoThumbnail.js";
import { Thumbnail } from "../../features/media/Thumbnail.js";
import { space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const THUMBNAIL_SIZE = 72;

function SoldItem({ item, count }) {
  const isVideo = item.kind === "video";
  const copies = countOf(count, "copia", "copie");
  return (
    <Stack accessible aria-label={`${isVideo ? "Video" : "Foto"}: ${copies}`} gap={space.tiny}>
      {isVideo ? (
        <Thumbnail icon="videocam-outline" size={THUMBNAIL_SIZE} />
      ) : (
        <PhotoThumbnail photo={item} size={THUMBNAIL_SIZE} />
      )}
      <Text variant="pill" align="center">
        {copies}
      </Text>
    </Stack>
  );
}

export function SalesCard({ purchaseCount, sales }) {
  const copiesOf = (kind) =>
    sales.filter(({ item }) => item.kind === kind).reduce((sum, { count }) => sum + count, 0);
  const tiles = [
    { label: "Acquisti", value: purchaseCount },
    { label: "Foto", value: copiesOf("photo") },
    { label: "Video", value: copiesOf("video") },
  ];
  return (
    <Card title="Venduto">
      <StatTiles tiles={tiles} />
      <ScrollView horizontal contentContainerStyle={styles.items}>
        {sales.map((sale) => (
          <SoldItem key={sale.item.id} {...sale} />
        ))}
      </ScrollView>
      <Text variant="meta">
        I rimborsi non contano. Gli incassi sono nei rendiconti degli store.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  items: { gap: space.small },
});
