import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { colors } from "../../theme/tokens.js";

export function StrengthsCard({ strengths }) {
  if (strengths.length === 0) return null;
  return (
    <Card title="Punti di forza">
      <Row wrap>
        {[...new Set(strengths)].map((strength) => (
          <Pill key={strength} label={strength} color={colors.green} />
        ))}
      </Row>
    </Card>
  );
}
