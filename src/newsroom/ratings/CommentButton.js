import { useState } from "react";
import { StyleSheet } from "react-native";
import { MAX_COMMENT_LENGTH } from "../../../functions/domain/match/rating.js";
import { Button } from "../../components/Button.js";
import { Field } from "../../components/forms/Field.js";
import { Input } from "../../components/Input.js";
import { Row } from "../../components/Layout.js";
import { Sheet } from "../../components/Sheet.js";
import { performanceSummaryOf } from "../../football/ratings/performanceLabels.js";
import { spokenRating } from "../../football/ratings/ratingLook.js";

function CommentSheet({ form: { chosen, writeComment, moveOn }, onClose }) {
  return (
    <Sheet
      title={chosen.name}
      subtitle={`${spokenRating(chosen.rating)} · ${performanceSummaryOf(chosen)}`}
      onClose={onClose}
    >
      <Field label="Giudizio" hint={`${chosen.comment.length} caratteri su ${MAX_COMMENT_LENGTH}`}>
        <Input
          autoFocus
          multiline
          label={`Giudizio su ${chosen.name}`}
          placeholder="Una riga sulla sua partita"
          maxLength={MAX_COMMENT_LENGTH}
          value={chosen.comment}
          onChangeText={writeComment}
          style={styles.input}
        />
      </Field>
      <Row>
        {moveOn && (
          <Button variant="secondary" label="Il prossimo" onPress={moveOn} style={styles.half} />
        )}
        <Button label="Fatto" onPress={onClose} style={styles.half} />
      </Row>
    </Sheet>
  );
}

/** Opens the comment of the player whom the `form` has chosen. What is typed is kept at once. */
export function CommentButton({ form }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={form.chosen.comment ? "chatbox-ellipses" : "chatbox-outline"}
        label="Giudizio"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CommentSheet form={form} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // It must fit a small phone above the keyboard.
  input: { minHeight: 88, maxHeight: 88 },
  half: { flex: 1 },
});
