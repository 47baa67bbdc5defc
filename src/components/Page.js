import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUnsent } from "../hooks/useUnsent.js";
import { colors, space } from "../theme/tokens.js";
import { Button, IconButton } from "./Button.js";
import { Row, Stack } from "./Layout.js";
import { OfflineBanner } from "./OfflineBanner.js";
import { useScrollProps } from "./scrolling.js";
import { Text } from "./Text.js";

function Header({ title, subtitle, actions, closeLabel, isTab }) {
  const navigation = useNavigation();
  const leave = () => navigation.goBack();
  return (
    <Row gap={0} style={styles.header}>
      {!isTab && !closeLabel && (
        <IconButton icon="chevron-back" label="Indietro" onPress={leave} style={styles.back} />
      )}
      <Stack grow gap={0}>
        <Text
          variant={isTab ? "title" : "heading"}
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={1.15}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
      {closeLabel && <Button variant="plain" compact label={closeLabel} onPress={leave} />}
    </Row>
  );
}

export function Footer({ children }) {
  if (!children) return null;
  return (
    <Stack gap={space.small} style={styles.footer}>
      {children}
    </Stack>
  );
}

/**
 * The frame of every screen: glow, safe areas, keyboard, header and offline banner. `query` is
 * the screen's main one, whose age the banner tells. A modal names its way out with `closeLabel`.
 * `toolbar` stays under the header and `footer` at the foot while the children scroll.
 */
export function Page({ query, toolbar, footer, shrinksForKeyboard = true, children, ...header }) {
  const insets = useSafeAreaInsets();
  const unsent = useUnsent();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };

  return (
    <View style={[styles.page, safeArea]}>
      <LinearGradient colors={[colors.pageGlow, colors.page]} style={styles.glow} />
      <KeyboardAvoidingView enabled={shrinksForKeyboard} behavior="padding" style={styles.fill}>
        <Header {...header} isTab={isTab} />
        <OfflineBanner query={query} />
        {unsent.banner}
        {toolbar ? <Stack style={styles.toolbar}>{toolbar}</Stack> : null}
        <View style={styles.fill}>{children}</View>
        <Footer>{footer}</Footer>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Short content that scrolls, with a gap between its children. A long list is a QueryList. */
export function ScrollArea({ onRefresh, children }) {
  return (
    <ScrollView {...useScrollProps(onRefresh)}>
      <Stack style={styles.scrolled}>{children}</Stack>
    </ScrollView>
  );
}

/** A Page whose children scroll. It pulls to refresh its `query`. Inputs need a FieldsPage. */
export function ScrollPage({ children, onRefresh, ...page }) {
  return (
    <Page {...page}>
      <ScrollArea onRefresh={onRefresh ?? page.query?.refetch}>{children}</ScrollArea>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  glow: { position: "absolute", top: 0, left: 0, right: 0, height: 320 },
  fill: { flex: 1 },
  header: {
    minHeight: 64,
    paddingLeft: space.gutter,
    paddingRight: space.small,
    paddingVertical: space.small,
  },
  back: { marginLeft: -space.medium },
  toolbar: { paddingHorizontal: space.gutter, paddingBottom: space.small },
  scrolled: { flexGrow: 1 },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.medium,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
});
