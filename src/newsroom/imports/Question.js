import { Card } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";

export function Question({ question, disabled, onAnswer }) {
  return (
    <Card list role="radiogroup" title={question.title}>
      {question.options.map(({ value, label }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === question.answer}
          icon={value === question.answer ? "radio-button-on" : "radio-button-off"}
          title={label}
          trailing={null}
          disabled={disabled}
          onPress={() => onAnswer(question.key, value)}
        />
      ))}
    </Card>
  );
}
