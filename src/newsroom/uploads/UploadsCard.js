import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { Text } from "../../components/Text.js";
import { formatSize } from "../../features/media/labels.js";
import { Thumbnail } from "../../features/media/Thumbnail.js";
import { useServices } from "../../hooks/useServices.js";
import { colors, space } from "../../theme/tokens.js";
import { hasFailed, isUnderWay, needsItsFile, progressLabelOf } from "./uploadStatus.js";

const MAX_WAITING_ROWS = 3;
const STATUS_COLORS = { interrupted: colors.amber, failed: colors.red, refused: colors.red };

const idsOf = (uploads) => uploads.map(({ id }) => id);
const isBeingChecked = ({ status, progress }) => status === "sending" && progress >= 1;

function statusOf(upload) {
  const { status, progress, problem, file } = upload;
  if (hasFailed(upload)) return problem;
  if (status === "waiting") return "In coda";
  if (isBeingChecked(upload)) return "Verifica in corso…";
  const sent = `${Math.floor(progress * 100)}% di ${formatSize(file.size)}`;
  if (status === "sending") return sent;
  return `${sent}. Interrotto: riprende da solo, se ci sono rete e spazio libero.`;
}

function UploadRow({ upload, onRetry, onRemove }) {
  const { kind, file, status } = upload;
  return (
    <Row gap={space.medium}>
      {kind === "video" ? (
        <Thumbnail icon="videocam-outline" />
      ) : (
        <Thumbnail url={needsItsFile(upload) ? file.uri : null} />
      )}
      <Stack grow gap={2}>
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="meta" color={STATUS_COLORS[status]}>
          {statusOf(upload)}
        </Text>
      </Stack>
      {status === "failed" && (
        <IconButton icon="refresh" label={`Riprova ${file.name}`} onPress={onRetry} />
      )}
      <IconButton
        icon="close"
        color={colors.secondary}
        label={`${isUnderWay(upload) ? "Annulla" : "Scarta"} ${file.name}`}
        disabled={isBeingChecked(upload)}
        onPress={onRemove}
      />
    </Row>
  );
}

function OverallProgress({ uploads }) {
  const counted = uploads.filter((upload) => !hasFailed(upload));
  const total = counted.reduce((sum, { file }) => sum + file.size, 0);
  const sent = counted.reduce((sum, { file, progress }) => sum + file.size * progress, 0);
  return <ProgressBar label="Invio dei file" progress={total > 0 ? sent / total : 0} />;
}

function repeatsLabelOf(count) {
  if (count === 1) return "1 foto era già in vendita: l'abbiamo saltata.";
  return `${count} foto erano già in vendita: le abbiamo saltate.`;
}

function givingUpQuestionOf(unsent) {
  return {
    title: `Rinunciare a ${unsent.length === 1 ? unsent[0].file.name : `${unsent.length} file`}?`,
    message: "Se ci ripensi, il caricamento ripartirà da capo.",
    confirmLabel: "Rinuncia",
    destructive: true,
  };
}

/** Lists what is being sent and every failure; of the rest, only the first few. */
export function UploadsCard({ uploads, queue }) {
  const { dialogs } = useServices();
  const withStatus = (...statuses) => uploads.filter(({ status }) => statuses.includes(status));
  const rows = [
    ...withStatus("sending", "interrupted"),
    ...uploads.filter(hasFailed),
    ...withStatus("waiting").slice(0, MAX_WAITING_ROWS),
  ];
  const isSending = uploads.some(isUnderWay);
  const repeatCount = withStatus("repeat").length;

  async function remove(removed) {
    const unsent = removed.filter(needsItsFile);
    if (unsent.length > 0 && !(await dialogs.confirm(givingUpQuestionOf(unsent)))) return;
    queue.remove(idsOf(removed));
  }

  return (
    <Card>
      <Row>
        <Stack grow>
          <Text variant="cardTitle" role="heading">
            {progressLabelOf(uploads)}
          </Text>
        </Stack>
        <Button
          variant="plain"
          compact
          label={isSending ? "Annulla tutto" : "Chiudi"}
          onPress={() => remove(uploads)}
        />
      </Row>
      {isSending && <OverallProgress uploads={uploads} />}
      {isSending && (
        <Text variant="meta">
          Puoi usare il resto dell’app. Se la chiudi, l’invio riprende quando la riapri.
        </Text>
      )}
      {repeatCount > 0 && <Text variant="meta">{repeatsLabelOf(repeatCount)}</Text>}
      {rows.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => queue.retry([upload.id])}
          onRemove={() => remove([upload])}
        />
      ))}
      {withStatus("failed").length > 1 && (
        <Button
          variant="secondary"
          compact
          label="Riprova tutti"
          onPress={() => queue.retry(idsOf(uploads))}
        />
      )}
    </Card>
  );
}
