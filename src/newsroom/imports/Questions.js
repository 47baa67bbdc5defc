import { useState } from "react";
import { ask } from "../../../functions/domain/spreadsheets/questions.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { PickerChip } from "../../components/PickerChip.js";
import { Text } from "../../components/Text.js";
import { countOf } from "../../utils/numbers.js";

const MOST_LISTED_OPTIONS = 4;
const PROPOSALS_AT_A_TIME = 10;

function PickedQuestion({ question: { title, detail, options, answer }, onAnswer }) {
  return (
    <Card title={title}>
      {detail ? <Text variant="meta">{detail}</Text> : null}
      <Row>
        <PickerChip
          title={title}
          label={options.find(({ value }) => value === answer)?.label ?? "Scegli"}
          options={options}
          value={answer}
          selected={answer !== null}
          onChange={onAnswer}
        />
      </Row>
    </Card>
  );
}

function ListedQuestion({ question: { title, detail, options, answer }, onAnswer }) {
  return (
    <Card list role="radiogroup" title={title}>
      {detail ? <Text variant="meta">{detail}</Text> : null}
      {options.map(({ value, label, detail: subtitle }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === answer}
          icon={value === answer ? "radio-button-on" : "radio-button-off"}
          title={label}
          subtitle={subtitle}
          trailing={null}
          onPress={() => onAnswer(value)}
        />
      ))}
    </Card>
  );
}

function Question({ question, answers, onAnswer }) {
  const isListed = question.options.length <= MOST_LISTED_OPTIONS && !question.isBrief;
  const Shape = isListed ? ListedQuestion : PickedQuestion;
  return (
    <Shape
      question={ask(question, answers)}
      onAnswer={(value) => onAnswer({ [question.key]: value })}
    />
  );
}

/** Every question that needs the editor, then those with a proposal; the routine ones are folded. */
export function Questions({ questions, answers, onAnswer }) {
  const open = questions.filter(({ proposal }) => proposal === null);
  const proposed = questions.filter(({ proposal }) => proposal !== null);
  const notable = proposed.filter(({ isRoutine }) => !isRoutine);
  const [extraCount, setExtraCount] = useState(0);
  const shownCount = Math.min(notable.length, PROPOSALS_AT_A_TIME) + extraCount;
  const shown = [...notable, ...proposed.filter(({ isRoutine }) => isRoutine)].slice(0, shownCount);
  const foldedCount = proposed.length - shown.length;

  return (
    <>
      {[...open, ...shown].map((question) => (
        <Question key={question.key} question={question} answers={answers} onAnswer={onAnswer} />
      ))}
      {foldedCount > 0 && (
        <Button
          label={`Rivedi ${countOf(foldedCount, "scelta già fatta", "scelte già fatte")}`}
          variant="secondary"
          compact
          onPress={() => setExtraCount(extraCount + PROPOSALS_AT_A_TIME)}
        />
      )}
    </>
  );
}
