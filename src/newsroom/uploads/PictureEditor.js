import { useMutation } from "@tanstack/react-query";
import { fullNameOf } from "../../../functions/domain/players/player.js";
import { Avatar } from "../../components/Avatar.js";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { Crest } from "../../football/teams/Crest.js";
import { useIsOffline } from "../../hooks/useConnection.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { newId } from "../../lib/newId.js";
import { colors, space } from "../../theme/tokens.js";
import { sendFile } from "./sendFile.js";

const NOUNS = { crest: "lo stemma", playerPhoto: "la foto" };
const PICTURE_SIZE = 56;

const CONSENT_QUESTION = {
  title: "Hai la liberatoria?",
  message: "La foto sarà pubblica. Per un minorenne serve il consenso scritto dei genitori.",
  confirmLabel: "Sì, ce l'ho",
};

function usePictureChanges(kind, targetId) {
  const { files, dialogs } = useServices();
  const call = useCall();
  const change = useMutation({ mutationFn: (task) => task() });

  async function replace() {
    const hasConsent = kind === "playerPhoto" ? await dialogs.confirm(CONSENT_QUESTION) : null;
    if (hasConsent === false) return;
    const [file] = await files.pickPhotos(1);
    if (!file) return;
    try {
      await sendFile({ call, files }, { id: newId(), kind, targetId, hasConsent }, file);
    } finally {
      files.discard(file);
    }
  }

  async function remove() {
    const question = {
      title: `Togliere ${NOUNS[kind]}?`,
      confirmLabel: "Togli",
      destructive: true,
    };
    if (await dialogs.confirm(question)) await call("media.removeEmblem", { kind, targetId });
  }

  return {
    isBusy: change.isPending,
    error: change.error,
    replace: () => change.mutate(replace),
    remove: () => change.mutate(remove),
  };
}

/** A card in which the owner sets a team's crest (`kind` "crest") or a "playerPhoto". */
export function PictureEditor({ kind, entity }) {
  const { isBusy, error, replace, remove } = usePictureChanges(kind, entity.id);
  const isOffline = useIsOffline();
  const url = kind === "crest" ? entity.crestUrl : entity.photoUrl;

  return (
    <Card>
      <Row gap={space.medium}>
        {kind === "crest" ? (
          <Crest team={entity} size={PICTURE_SIZE} />
        ) : (
          <Avatar name={entity.name ?? fullNameOf(entity)} photoUrl={url} size={PICTURE_SIZE} />
        )}
        <Stack grow>
          {entity.hidden ? (
            <Text color={colors.secondary}>Un giocatore nascosto non ha foto.</Text>
          ) : (
            <Button
              variant="secondary"
              compact
              label={`${url ? "Cambia" : "Aggiungi"} ${NOUNS[kind]}`}
              busy={isBusy}
              disabled={isOffline}
              onPress={replace}
            />
          )}
        </Stack>
        {url ? (
          <IconButton
            icon="trash-outline"
            color={colors.red}
            label={`Togli ${NOUNS[kind]}`}
            disabled={isBusy || isOffline}
            onPress={remove}
          />
        ) : null}
      </Row>
      <ErrorNotice error={error} />
    </Card>
  );
}
