import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { Stack } from "../../components/Layout.js";
import { Footer } from "../../components/Page.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { Text } from "../../components/Text.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { COPIED_TAGS, refreshTagged } from "../../lib/serverActions.js";
import { staleCopiesSource } from "./queries.js";

/**
 * Shows how far the editor's last changes have got through the matches and tables that repeat them.
 * It is a Page's last child, so that nothing moves under the thumb when it comes and goes.
 */
export function CopiesProgress() {
  const queryClient = useQueryClient();
  const { data: notes = [] } = useLiveQuery(staleCopiesSource(useAccount().userId));
  const isAtWork = notes.length > 0;
  // Most changes are through in an instant, and must not make the screen jump.
  const isShown = useSettledValue(isAtWork) && isAtWork;

  // What was read while the work went on may hold an old copy.
  useEffect(() => {
    if (isAtWork) return () => refreshTagged(queryClient, COPIED_TAGS);
  }, [isAtWork, queryClient]);

  if (!isShown) return null;
  const [{ title }] = notes;
  const hasOthers = notes.some((note) => note.title !== title);
  const heading = `Sto aggiornando «${title}»${hasOthers ? " e altre schede" : ""}`;
  const progress = notes.reduce((sum, note) => sum + (note.progress ?? 0), 0) / notes.length;
  return (
    <Footer>
      <Stack gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {heading}
        </Text>
        <Text variant="meta">Prima le partite più recenti. Non serve aspettare.</Text>
      </Stack>
      <ProgressBar label={heading} progress={progress} />
    </Footer>
  );
}
