import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { PlanPicker } from "./PlanPicker.js";

/** The store's plans to choose from, or why there are none. */
export function PlanOffer({ query, ...picker }) {
  const hasFailed = query.isError && query.fetchStatus === "idle";

  if (hasFailed || query.data?.length === 0) {
    return (
      <Stack>
        {hasFailed ? (
          <ErrorNotice error={query.error} />
        ) : (
          <Notice>Al momento lo store non ha piani in vendita.</Notice>
        )}
        <Button label="Riprova" variant="secondary" onPress={() => query.refetch()} />
      </Stack>
    );
  }
  if (!query.isSuccess) return <QueryPlaceholder query={query} />;
  return <PlanPicker plans={query.data} {...picker} />;
}
