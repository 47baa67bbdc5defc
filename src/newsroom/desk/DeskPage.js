import { Page, ScrollArea } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { CopiesProgress } from "./CopiesProgress.js";
import { DELETED } from "./labels.js";

/** The page of the entity that `query` reads. It shows its children once there is one. */
export function DeskPage({ query, children, ...header }) {
  const refresh = useRefreshScreen();
  return (
    <Page query={query} {...header}>
      <ScrollArea onRefresh={refresh}>
        <QueryState query={query} missing={DELETED}>
          {() => children}
        </QueryState>
      </ScrollArea>
      <CopiesProgress />
    </Page>
  );
}
