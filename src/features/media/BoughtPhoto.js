import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { useToast } from "../../components/Toast.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";
import { describeItem } from "./labels.js";
import { PhotoThumbnail } from "./PhotoThumbnail.js";
import { useOriginalPhoto } from "./useOriginalPhoto.js";

const NO_ACCESS = "Per salvare, consenti l'accesso alle foto nelle impostazioni del telefono.";

function useSaveOrShare(original) {
  const { files, gallery } = useServices();
  const toast = useToast();
  const exporting = useMutation({
    async mutationFn(saveOrShare) {
      const uri = await original.download();
      if (uri) await saveOrShare(uri);
    },
    onError: (error) => toast(messageOf(error), "error"),
  });

  async function save(uri) {
    if (await gallery.savePhoto(uri)) toast("Foto salvata nella galleria.");
    else toast(NO_ACCESS, "error");
  }

  return {
    isBusy: exporting.isPending,
    share: () => exporting.mutate(files.sharePhoto),
    save: () => exporting.mutate(save),
  };
}

export function BoughtPhotoRow({ photo, number, onOpen }) {
  const original = useOriginalPhoto(photo);
  const { isBusy, share, save } = useSaveOrShare(original);
  const name = `la foto ${number}`;

  const actions = original.isDownloading ? (
    <IconButton icon="close" label="Annulla il download" onPress={original.cancel} />
  ) : (
    <Row gap={0}>
      <IconButton
        icon="download-outline"
        label={`Salva ${name}`}
        disabled={isBusy}
        onPress={save}
      />
      <IconButton
        icon="share-outline"
        label={`Condividi ${name}`}
        disabled={isBusy}
        onPress={share}
      />
    </Row>
  );
  return (
    <>
      <ListRow
        title={`Foto ${number}`}
        subtitle={describeItem(photo)}
        leading={<PhotoThumbnail photo={photo} />}
        trailing={actions}
        onPress={onOpen}
      />
      {original.isDownloading && <ProgressBar label="Download" progress={original.progress} />}
    </>
  );
}

/** The viewer's buttons for a bought photo. They start its download, so that it shows unmarked. */
export function BoughtPhotoActions({ photo }) {
  const original = useOriginalPhoto(photo, { enabled: true });
  const { isBusy, share, save } = useSaveOrShare(original);

  if (original.error) {
    return (
      <>
        <ErrorNotice error={original.error} />
        <Button icon="refresh" label="Scarica l'originale" onPress={original.retry} />
      </>
    );
  }
  return (
    <Row>
      {original.isDownloading && (
        <Stack style={styles.floatingBar}>
          <ProgressBar label="Download" progress={original.progress} />
        </Stack>
      )}
      <Stack grow>
        <Button
          variant="secondary"
          icon="download-outline"
          label="Salva"
          disabled={isBusy}
          onPress={save}
        />
      </Stack>
      <Stack grow>
        <Button icon="share-outline" label="Condividi" disabled={isBusy} onPress={share} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  floatingBar: { position: "absolute", top: -16, left: 0, right: 0 },
});
