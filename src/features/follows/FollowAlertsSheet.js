import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { ALERT_KINDS } from "../../../functions/domain/alerts/follow.js";
import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Text } from "../../components/Text.js";
import { colors, radius, space } from "../../theme/tokens.js";
import { ALERT_KIND_LOOKS } from "../alerts/alertKinds.js";
import { useAlertSettings } from "../alerts/useAlertSettings.js";
import { useSwitchAlert } from "./useFollowActions.js";

const SCOPES = {
  competition: "Per tutte le partite della competizione.",
  team: "Per tutte le partite della squadra.",
  player: "Per le sue partite e, tra i gol, solo per i suoi.",
};

// iOS presents a modal screen, and any pushed after it, over the view that would hold the sheet.
const Container = Platform.OS === "ios" ? FullWindowOverlay : undefined;

// The library's own backdrop, handle and background speak English to a screen reader.
function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel="Chiudi"
      accessibilityHint="Chiude la scelta delle notifiche"
    />
  );
}

function Handle() {
  return <View style={styles.handle} />;
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Switches({ follow }) {
  const switchAlert = useSwitchAlert();
  return (
    <View>
      {ALERT_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          label={ALERT_KIND_LOOKS[kind].label}
          value={follow.notify[kind]}
          onChange={(isOn) => switchAlert.mutate({ follow, kind, isOn })}
        />
      ))}
    </View>
  );
}

/** A follow's four switches. The sheet opens when it is rendered, and closes with its screen. */
export function FollowAlertsSheet({ follow, name, onClose }) {
  const sheet = useRef(null);
  const { top, bottom } = useSafeAreaInsets();
  const settings = useAlertSettings();

  useFocusEffect(
    useCallback(() => {
      Keyboard.dismiss();
      sheet.current.present();
      const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
        sheet.current.dismiss();
        return true;
      });
      return () => {
        backButton.remove();
        sheet.current?.dismiss();
      };
    }, []),
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      topInset={top + space.large}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <Stack aria-modal style={[styles.content, { paddingBottom: bottom + space.gutter }]}>
          <Stack gap={space.tiny}>
            <Text variant="label" color={colors.cyan}>
              Notifiche
            </Text>
            <Text variant="heading" role="heading">
              {name}
            </Text>
            <Text color={colors.secondary}>
              {SCOPES[follow.targetType]} Inizio e gol arrivano dalle partite in diretta.
            </Text>
          </Stack>
          {settings?.isOn === false && (
            <Notice tone="warning" icon="notifications-off-outline">
              Su questo telefono le notifiche sono spente. Puoi attivarle dal Profilo.
            </Notice>
          )}
          <Switches follow={follow} />
          <Button label="Fatto" onPress={() => sheet.current.dismiss()} />
        </Stack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    borderTopWidth: 2,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: "center",
    width: space.wide,
    height: space.tiny,
    marginVertical: space.medium,
    borderRadius: radius.small,
    backgroundColor: colors.hint,
  },
  content: { paddingHorizontal: space.gutter },
});
