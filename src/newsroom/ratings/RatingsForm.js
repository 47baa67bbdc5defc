import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { Page } from "../../components/Page.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../components/Toast.js";
import { performanceSummaryOf } from "../../football/ratings/performanceLabels.js";
import { messageOf } from "../../lib/errors.js";
import { colors } from "../../theme/tokens.js";
import { useKeptWorkGuard } from "../drafts/useKeptWorkGuard.js";
import { CommentButton } from "./CommentButton.js";
import { BoardHeadings, RatingBoard } from "./RatingBoard.js";
import { RatingPad } from "./RatingPad.js";
import { useRatingsForm } from "./useRatingsForm.js";

function ChosenPlayer({ chosen, performances, isUnsaved }) {
  const ratedCount = performances.filter(({ rating }) => rating !== null).length;
  return (
    <Row>
      <Stack grow gap={0} aria-live="polite">
        <Text variant="cardTitle" numberOfLines={1}>
          {chosen.name}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {performanceSummaryOf(chosen)}
        </Text>
      </Stack>
      <Stack gap={0} style={styles.count}>
        <Text variant="strong">{`${ratedCount} su ${performances.length}`}</Text>
        <Text variant="meta" color={isUnsaved ? colors.amber : undefined}>
          {isUnsaved ? "da salvare" : "con voto"}
        </Text>
      </Stack>
    </Row>
  );
}

/** `onRefused` reads the match again, since a refusal means that it changed under the form. */
export function RatingsForm({ match, stored, kept, onRefused, ...page }) {
  const form = useRatingsForm(match.id, stored, kept);
  const { chosen, performances } = form;
  const close = useKeptWorkGuard(kept);
  const toast = useToast();

  function closeSaved() {
    kept.forget();
    toast("Pagelle salvate.");
    close();
  }

  // A notice in the footer would leave a small phone no room for the players.
  function showFailure(error) {
    toast(messageOf(error), "error");
    onRefused();
  }

  const footer = (
    <>
      <ChosenPlayer chosen={chosen} performances={performances} isUnsaved={kept.value !== null} />
      <RatingPad label={`Voto di ${chosen.name}`} value={chosen.rating} onRate={form.rate} />
      <Row>
        <CommentButton form={form} />
        <Button
          label="Salva"
          busy={form.isSaving}
          onPress={() => form.save({ onSuccess: closeSaved, onError: showFailure })}
          style={styles.save}
        />
      </Row>
    </>
  );

  return (
    <Page toolbar={<BoardHeadings match={match} />} footer={footer} {...page}>
      <RatingBoard
        match={match}
        performances={performances}
        chosenId={chosen.playerId}
        reachedId={form.reachedId}
        onChoose={form.choose}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: "flex-end" },
  save: { flex: 1 },
});
