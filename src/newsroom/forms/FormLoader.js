import { useState } from "react";
import { ScrollPage } from "../../components/Page.js";
import { Loading, QueryState } from "../../components/QueryState.js";
import { DELETED } from "../desk/labels.js";

/**
 * Calls `children(data, title)` once a form has what it opens on, which is null when it `isNew`.
 * A form does not open on an old copy while a newer one is on its way. Once open it stays, with
 * what was typed, even if its document is deleted.
 */
export function FormLoader({ title, query, isNew, children }) {
  const [shown, setShown] = useState(null);
  const isUsable = Boolean(query.data) && (shown !== null || !query.isFetching);
  if (isUsable && query.data !== shown) setShown(query.data);

  if (isNew) return children(null, title);
  if (shown) return children(shown, title);
  return (
    <ScrollPage title={title} closeLabel="Annulla">
      <QueryState query={query} missing={DELETED}>
        {() => <Loading />}
      </QueryState>
    </ScrollPage>
  );
}
