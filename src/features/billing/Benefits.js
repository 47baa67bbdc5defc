import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { space } from "../../theme/tokens.js";

const BENEFITS = [
  { icon: "newspaper-outline", text: "Cronache, tabellini, pagelle e giudizi" },
  { icon: "chatbox-ellipses-outline", text: "Aggiornamenti in diretta dal campo" },
  { icon: "clipboard-outline", text: "L'avversario, squalificati e diffidati" },
  { icon: "podium-outline", text: "I migliori della regione e i sotto età" },
  { icon: "trending-up-outline", text: "Profili e confronti dei giocatori" },
  { icon: "shield-outline", text: "Numeri e analisi di squadre e rose" },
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
