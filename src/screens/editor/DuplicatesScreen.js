import { SECOND } from "../../../functions/domain/time.js";
import { optionsOf } from "../../components/forms/ChoiceField.js";
import { Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { Segments } from "../../components/Segments.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { refetchEvery } from "../../lib/queryClient.js";
import { CopiesProgress } from "../../newsroom/desk/CopiesProgress.js";
import { PairCard } from "../../newsroom/duplicates/PairCard.js";

const KINDS = optionsOf({ player: "Giocatori", team: "Squadre" });

const NO_PAIRS = {
  icon: "checkmark-done-outline",
  title: "Nessun doppione in vista",
  sentence: "Se ne conosci uno, apri la sua scheda e tocca «Unisci a un'altra scheda».",
};

// Each call compares a few more of the editor's new players or teams.
const UNTIL_COMPARED = refetchEvery(3 * SECOND, { onlyWhile: (reply) => reply?.isPartial });

export default function DuplicatesScreen({ route, navigation }) {
  const { kind } = route.params;
  const query = useServerQuery("newsroom.listDuplicates", { kind }, UNTIL_COMPARED);
  const { pairs = [], isPartial } = query.data ?? {};
  const toolbar = (
    <Segments
      options={KINDS}
      value={kind}
      onChange={(chosen) => navigation.setParams({ kind: chosen })}
    />
  );

  return (
    <Page title="Possibili doppioni" query={query} toolbar={toolbar}>
      <QueryList
        query={query}
        items={pairs}
        keyExtractor={([first, second]) => `${first.id} ${second.id}`}
        header={isPartial && <Notice>Sto ancora confrontando le schede più recenti.</Notice>}
        empty={isPartial ? null : NO_PAIRS}
        renderItem={({ item }) => <PairCard kind={kind} pair={item} />}
      />
      <CopiesProgress />
    </Page>
  );
}
