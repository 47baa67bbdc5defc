import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { colors, space } from "../theme/tokens.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";
import { Divider, Stack } from "./Layout.js";
import { QueryPlaceholder } from "./QueryState.js";
import { useScrollProps } from "./scrolling.js";

function Gap() {
  return <View style={styles.gap} />;
}

export function readNextPage(query) {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}

// A list reports its end only once, so a read that was skipped or failed needs a button.
function NextPage({ query }) {
  if (query.isFetching) return <ActivityIndicator color={colors.cyan} />;
  return <Button variant="plain" label="Mostra altro" onPress={() => query.fetchNextPage()} />;
}

/**
 * A virtualised list of a query's data, or of `items` made from it, in all of its states. It pulls
 * to refresh, and reads the next page of a paged query near its end. `empty` is the props of an
 * EmptyState, or null. Rows are cards with a gap between them, or plain rows when `divided`.
 */
export function QueryList({
  query,
  items = query.data,
  empty,
  header,
  footer,
  divided,
  onRefresh,
  ...props
}) {
  const scrollProps = useScrollProps(onRefresh ?? query.refetch);
  const list = useRef(null);
  useScrollToTop(list);

  return (
    <FlatList
      ref={list}
      {...scrollProps}
      data={items}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={divided ? Divider : Gap}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryPlaceholder query={query} />
        ) : (
          empty && <EmptyState {...empty} />
        )
      }
      ListFooterComponent={
        <Stack style={styles.footer}>
          {query.hasNextPage && <NextPage query={query} />}
          {footer}
        </Stack>
      }
      onEndReached={() => readNextPage(query)}
      onEndReachedThreshold={0.5}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.medium },
  header: { paddingBottom: space.medium },
  footer: { paddingTop: space.medium },
});
