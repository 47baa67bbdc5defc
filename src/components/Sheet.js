import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { createContext, useContext, useEffect, useRef } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "../theme/tokens.js";
import { IconButton } from "./Button.js";
import { Row, Stack } from "./Layout.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";
import { useHeight } from "./useHeight.js";

// Not part of `topInset`: when the keyboard opens, the library will not move a sheet to the very top.
const TOP_GAP = space.large;

const HeaderContext = createContext(null);

// The library's own backdrop, background and handle speak English to a screen reader.
// Its backdrop would also take the second touch of the double tap that opened the sheet.
function Backdrop(props) {
  const { close } = useBottomSheet();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        pressBehavior="none"
        accessibilityRole={null}
      >
        <Touchable testID="backdrop" onPress={() => close()} style={styles.fill} />
      </BottomSheetBackdrop>
    </View>
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Header() {
  const { title, subtitle, onClose, onLayout } = useContext(HeaderContext);
  return (
    <View onLayout={onLayout} style={styles.header}>
      <View style={styles.grip} />
      <Row>
        <Stack grow gap={0}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
        </Stack>
        <IconButton icon="close" label="Chiudi" color={colors.secondary} onPress={onClose} />
      </Row>
    </View>
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. It is as high as its content, and a list in
 * it scrolls once the screen is full; a `tall` one fills the screen, for a list with a search.
 * Only its header drags it, so it can hold the same lists and inputs as any screen.
 */
export function Sheet({ title, subtitle, tall, onClose, children }) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  const aboveKeyboard = useHeight();
  const header = useHeight();
  const room = Math.max(aboveKeyboard.height - insets.top - TOP_GAP - header.height, 0);
  const size = tall ? { height: room } : { maxHeight: room };

  // A tapped notification or a link can open another screen.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener("blur", () => onClose()), [navigation, onClose]);

  // `onClose` may only go back a step, and then the sheet has to rise again.
  function onSlidAway() {
    onClose();
    sheet.current?.expand();
  }

  // BottomSheetModal would lose its screen's contexts, and on iOS lie under modal forms or over
  // dialogs. A Modal does neither, and also takes Android's back button and the screen reader.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.fill}>
        <GestureHandlerRootView onLayout={aboveKeyboard.onLayout} style={styles.fill}>
          <HeaderContext value={{ title, subtitle, onClose, onLayout: header.onLayout }}>
            <BottomSheet
              ref={sheet}
              topInset={insets.top}
              enablePanDownToClose
              enableContentPanningGesture={false}
              accessible={false}
              accessibilityLabel={null}
              accessibilityRole={null}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              handleComponent={Header}
              onClose={onSlidAway}
            >
              <BottomSheetView>
                <Stack
                  style={[styles.content, size, { paddingBottom: insets.bottom + space.gutter }]}
                >
                  {children}
                </Stack>
              </BottomSheetView>
            </BottomSheet>
          </HeaderContext>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    borderTopWidth: 2,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: space.gutter, paddingRight: space.small, paddingVertical: space.small },
  grip: {
    alignSelf: "center",
    width: space.wide,
    height: space.tiny,
    marginBottom: space.tiny,
    marginRight: space.gutter - space.small,
    borderRadius: radius.small,
    backgroundColor: colors.hint,
  },
  content: { paddingHorizontal: space.gutter },
});
