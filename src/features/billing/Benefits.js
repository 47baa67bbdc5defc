import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { space } from "../../theme/tokens.js";

const BENEFITS = [
  { icon: "newspaper-outline", text: "Cronache, tabellini e pagelle" },
  { icon: "trending-up-outline", text: "Profili e crescita dei giocatori" },
  { icon: "shield-outline", text: "Statistiche e analisi delle squadre" },
  { icon: "git-compare-outline", text: "Confronti e classifiche per annata" },
];

export function Benefits() {
  return (
    <Stack gap={space.small}>
      {BENEFITS.map(({ icon, text }) => (
        <Row key={icon} gap={space.medium}>
          <Icon name={icon} />
          <Stack grow>
            <Text>{text}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
