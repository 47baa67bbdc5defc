import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useServices } from "../../hooks/useServices.js";
import { colors, space } from "../../theme/tokens.js";
import { Button, IconButton } from "../Button.js";
import { Notice } from "../Notice.js";
import { Segments } from "../Segments.js";
import { Sheet } from "../Sheet.js";
import { useHeight } from "../useHeight.js";
import { POSTER_FORMATS, POSTER_WIDTH } from "./Poster.js";

// Only the frame is scaled, so the view that is captured has the same size on every phone.
function Preview({ format, label, pictureRef, children }) {
  const { width } = useWindowDimensions();
  const room = useHeight();
  const scale = Math.min((width - 2 * space.gutter) / POSTER_WIDTH, room.height / format.height);
  return (
    <View accessible role="img" aria-label={label} onLayout={room.onLayout} style={styles.room}>
      <View style={[styles.frame, { transform: [{ scale }] }]}>
        <View ref={pictureRef} collapsable={false}>
          {children}
        </View>
      </View>
    </View>
  );
}

function ShareSheet({ text, renderPoster, onShareLink, onClose }) {
  const { otherApps } = useServices();
  const pictureRef = useRef(null);
  const [chosen, setChosen] = useState("post");
  const format = POSTER_FORMATS.find(({ value }) => value === chosen);
  const sharing = useMutation({ mutationFn: () => otherApps.sharePictureOf(pictureRef.current) });

  return (
    <Sheet tall title="Condividi" onClose={onClose}>
      <Segments options={POSTER_FORMATS} value={chosen} onChange={setChosen} />
      <Preview format={format} label={`Immagine: ${text}`} pictureRef={pictureRef}>
        {renderPoster(format)}
      </Preview>
      {sharing.isError && (
        <Notice tone="error">Condivisione non riuscita. Riprova, o invia il link.</Notice>
      )}
      <Button
        icon="image-outline"
        label="Condividi l'immagine"
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      <Button
        compact
        variant="secondary"
        icon="link-outline"
        label="Invia il link"
        onPress={onShareLink}
      />
    </Sheet>
  );
}

/**
 * Shares a `text` with the link to `path`. With `renderPoster(format)` it offers a picture too. With
 * a `label` it is a full button, and otherwise a header's icon.
 */
export function ShareButton({ label, text, path, renderPoster }) {
  const { dialogs, linkUrl } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const shareLink = () => dialogs.shareText(`${text}\n${linkUrl}/${path}`);
  const onPress = renderPoster ? () => setIsOpen(true) : shareLink;

  return (
    <>
      {label ? (
        <Button compact variant="secondary" icon="share-outline" label={label} onPress={onPress} />
      ) : (
        <IconButton icon="share-outline" label="Condividi" onPress={onPress} />
      )}
      {isOpen && renderPoster && (
        <ShareSheet
          text={text}
          renderPoster={renderPoster}
          onShareLink={shareLink}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { position: "absolute", borderWidth: 1, borderColor: colors.outline },
});
