import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../src/components/Card.js";
import { Text } from "../src/components/Text.js";
import { glow, space } from "../src/theme/tokens.js";

const SHOWN_FOR = 6000;

/** Plays the banner in which a phone's system shows an alert. Tapping it taps the alert. */
export function PushBanner({ push }) {
  const [message, setMessage] = useState(null);

  useEffect(() => push.onMessage(setMessage), [push]);
  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [message]);

  function tap() {
    push.person.tap(message);
    setMessage(null);
  }

  if (!message) return null;
  return (
    <Card title={message.title} onPress={tap} style={styles.banner}>
      <Text>{message.body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...glow,
    position: "absolute",
    top: space.huge,
    left: space.small,
    right: space.small,
    gap: space.tiny,
  },
});
