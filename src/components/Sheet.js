import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "../theme/tokens.js";
import { IconButton } from "./Button.js";
import { Row, Stack } from "./Layout.js";
import { Text } from "./Text.js";

/**
 * A panel that rises from the foot of the screen, over modal forms too, for as long as it is
 * rendered. It is as high as its content; a `tall` one takes the screen, for a list with a search.
 */
export function Sheet({ title, subtitle, tall, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingTop: top + space.large }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <Stack
          aria-modal
          style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom + space.gutter }]}
        >
          <Row>
            <Stack grow gap={0}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
            </Stack>
            <IconButton
              icon="close"
              label="Chiudi"
              color={colors.secondary}
              onPress={onClose}
              style={styles.close}
            />
          </Row>
          {children}
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.medium,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    borderTopWidth: 2,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  close: { marginRight: -space.small },
});
