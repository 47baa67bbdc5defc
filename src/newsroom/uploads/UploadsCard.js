import { useKeepAwake } from "expo-keep-awake";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { Text } from "../../components/Text.js";
import { formatSize } from "../../features/media/labels.js";
import { Thumbnail } from "../../features/media/Thumbnail.js";
import { messageOf } from "../../lib/errors.js";
import { colors, space } from "../../theme/tokens.js";
import { canBeRetried, isUnderWay } from "./uploadQueue.js";

const MAX_WAITING_ROWS = 3;
const FAILURES = ["failed", "refused"];

function statusOf({ status, progress, error, file }) {
  if (FAILURES.includes(status)) return messageOf(error);
  if (status === "cancelled") return "Annullato";
  if (status === "waiting") return "In coda";
  if (progress >= 1) return "Verifica in corso…";
  return `${Math.floor(progress * 100)}% di ${formatSize(file.size)}`;
}

function UploadRow({ upload, queue }) {
  const { id, kind, file, status, progress } = upload;
  return (
    <Row gap={space.medium}>
      {kind === "video" ? <Thumbnail icon="videocam-outline" /> : <Thumbnail url={file.uri} />}
      <Stack grow gap={2}>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="meta" color={FAILURES.includes(status) ? colors.red : undefined}>
          {statusOf(upload)}
        </Text>
      </Stack>
      {canBeRetried(upload) && (
        <IconButton
          icon="refresh"
          label={`Riprova ${file.name}`}
          onPress={() => queue.retry([id])}
        />
      )}
      {isUnderWay(upload) && (
        <IconButton
          icon="close"
          color={colors.secondary}
          label={`Annulla ${file.name}`}
          disabled={progress >= 1}
          onPress={() => queue.cancel([id])}
        />
      )}
    </Row>
  );
}

// A phone that locks suspends the app, and with it the queue.
function OverallProgress({ uploads }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const counted = uploads.filter((upload) => isUnderWay(upload) || upload.status === "done");
  const total = counted.reduce((sum, { file }) => sum + file.size, 0);
  const sent = counted.reduce((sum, { file, progress }) => sum + file.size * progress, 0);
  return <ProgressBar label="Invio dei file" progress={total > 0 ? sent / total : 0} />;
}

/** Lists what is being sent and every failure; of the rest, only the first few. */
export function UploadsCard({ uploads, queue }) {
  const withStatus = (...statuses) => uploads.filter(({ status }) => statuses.includes(status));
  const others = withStatus("waiting", "cancelled");
  const rows = [
    ...withStatus("sending"),
    ...withStatus(...FAILURES),
    ...others.slice(0, MAX_WAITING_ROWS),
  ];
  const isSending = uploads.some(isUnderWay);

  return (
    <Card>
      <Row>
        <Stack grow>
          <Text variant="cardTitle" role="heading">
            {`Caricati ${withStatus("done").length} di ${uploads.length}`}
          </Text>
        </Stack>
        {isSending ? (
          <Button variant="plain" compact label="Annulla tutto" onPress={() => queue.cancel()} />
        ) : (
          <Button variant="plain" compact label="Chiudi" onPress={queue.clearEnded} />
        )}
      </Row>
      {isSending && <OverallProgress uploads={uploads} />}
      {rows.map((upload) => (
        <UploadRow key={upload.id} upload={upload} queue={queue} />
      ))}
      {uploads.filter(canBeRetried).length > 1 && (
        <Button variant="secondary" compact label="Riprova tutti" onPress={() => queue.retry()} />
      )}
    </Card>
  );
}
