import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { KIND_TEXTS } from "./importTexts.js";

function ColumnNames({ label, names, color }) {
  return (
    <>
      <Text variant="label">{label}</Text>
      <Row wrap>
        {names.map((name) => (
          <Pill key={name} label={name} color={color} />
        ))}
      </Row>
    </>
  );
}

export function SheetGuide({ kind }) {
  const { rule, required, optional } = KIND_TEXTS[kind];
  return (
    <Card title="Come preparare il foglio">
      <Text color={colors.secondary}>{rule} Le squadre che mancano vengono create.</Text>
      <ColumnNames label="Colonne necessarie" names={required} />
      <ColumnNames label="Facoltative" names={optional} color={colors.secondary} />
    </Card>
  );
}
