import { useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { useIsOffline } from "../hooks/useConnection.js";
import { colors, space } from "../theme/tokens.js";

/** The props that every scrolling page shares: its gutters, and pull to refresh if it can. */
export function useScrollProps(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();

  async function refresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: "handled",
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && !isOffline}
        onRefresh={refresh}
        tintColor={colors.cyan}
        colors={[colors.cyan]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.tiny,
    paddingBottom: space.large,
  },
});
