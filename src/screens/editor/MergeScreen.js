import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Button } from "../../components/Button.js";
import { ErrorNotice } from "../../components/Notice.js";
import { ScrollPage } from "../../components/Page.js";
import { QueryState } from "../../components/QueryState.js";
import { useToast } from "../../components/Toast.js";
import { useCall, useServerQuery } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";
import { MergePreview } from "../../newsroom/duplicates/MergePreview.js";

export default function MergeScreen({ route, navigation }) {
  const { kind, keptId, goneId } = route.params;
  const pair = { kind, keptId, goneId };
  const call = useCall();
  const toast = useToast();
  const [id] = useState(newId);
  const merging = useMutation({ mutationFn: () => call("newsroom.merge", { id, ...pair }) });
  const options = { gcTime: 0, enabled: !merging.isPending && !merging.isSuccess };
  const query = useServerQuery("newsroom.previewMerge", pair, options);
  const isPossible = Boolean(query.data?.effects) && !query.data.obstacle;

  function leave() {
    toast("Schede unite.");
    navigation.goBack();
  }

  const swap = () => navigation.setParams({ keptId: goneId, goneId: keptId });
  const footer = isPossible && (
    <>
      <ErrorNotice error={merging.error} />
      <Button
        label="Unisci le schede"
        busy={merging.isPending}
        onPress={() => merging.mutate(undefined, { onSuccess: leave })}
      />
    </>
  );

  return (
    <ScrollPage title="Due schede in una" query={query} footer={footer}>
      <QueryState query={query}>
        {(preview) => <MergePreview kind={kind} preview={preview} onSwap={swap} />}
      </QueryState>
    </ScrollPage>
  );
}
