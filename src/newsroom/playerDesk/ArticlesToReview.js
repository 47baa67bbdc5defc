import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { QueryList } from "../../components/QueryList.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { useStaffNames } from "../desk/useStaff.js";
import { Lookalikes } from "./Lookalikes.js";

const KINDS = {
  column: { label: "Rubrica", icon: "diamond-outline", form: "ColumnForm", param: "columnId" },
  report: { label: "Cronaca", icon: "newspaper-outline", form: "ReportForm", param: "matchId" },
  ratings: { label: "Pagelle", icon: "star-half-outline", form: "RatingsForm", param: "matchId" },
  commentary: {
    label: "Aggiornamenti dal campo",
    icon: "chatbox-ellipses-outline",
    form: "MatchEvents",
    param: "matchId",
  },
  analysis: {
    label: "Analisi",
    icon: "document-text-outline",
    form: "TeamAnalysisForm",
    param: "teamId",
  },
};

const NONE = {
  icon: "checkmark-done-outline",
  title: "Nessun articolo da rivedere",
  sentence: "Il suo cognome non compare in nessun testo, nemmeno in bozza.",
};

export function ArticlesToReview({ playerId }) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const nameOf = useStaffNames();
  const articles = useServerQuery("newsroom.listArticlesToReview", { playerId });

  function renderArticle({ kind, id, title, ownerId }) {
    const { label, icon, form, param } = KINDS[kind];
    if (ownerId !== userId) {
      return (
        <ListRow icon={icon} title={title} subtitle={`${label} · chiedi a ${nameOf(ownerId)}`} />
      );
    }
    return (
      <ListRow
        icon={icon}
        title={title}
        subtitle={label}
        onPress={() => navigation.navigate(form, { [param]: id })}
      />
    );
  }

  function renderItem({ item, index }) {
    const startsGroup = item.isLikely !== articles.data[index - 1]?.isLikely;
    const heading = item.isLikely ? "Testi che parlano di lui" : "Testi con lo stesso cognome";
    return (
      <>
        {startsGroup && <SectionLabel>{heading}</SectionLabel>}
        {renderArticle(item)}
      </>
    );
  }

  return (
    <QueryList
      divided
      query={articles}
      header={
        <>
          <Notice>
            Tabellini e classifiche mostrano già le iniziali. Il testo degli articoli e le foto
            delle partite vanno controllati a mano.
          </Notice>
          {articles.data && <Lookalikes playerId={playerId} />}
        </>
      }
      keyExtractor={({ kind, id }) => `${kind} ${id}`}
      renderItem={renderItem}
      empty={NONE}
    />
  );
}
