import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { CATEGORIES, CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { seasonOf } from "../../../functions/domain/time.js";
import { ChoiceField, optionsOf } from "../../components/forms/ChoiceField.js";
import { NumberField } from "../../components/forms/TextField.js";
import { Row } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { space } from "../../theme/tokens.js";
import { SeasonField } from "../forms/SeasonField.js";
import { ArticleFields } from "./ArticleFields.js";
import { CompetitionField } from "./CompetitionField.js";
import { PlayersField } from "./PlayersField.js";
import { SuggestedPlayers } from "./SuggestedPlayers.js";
import { useMisfitWarnings } from "./useMisfitWarnings.js";

export function blankColumn(kind) {
  const filing =
    kind === "top5plus1"
      ? { category: CATEGORIES[0], season: seasonOf(Date.now()) }
      : { category: null, season: null };
  return {
    kind,
    ...filing,
    matchday: null,
    competitionId: null,
    playerIds: [],
    title: "",
    body: "",
  };
}

function Top5plus1Fields() {
  const warnings = useMisfitWarnings();
  return (
    <>
      <ChoiceField
        name="category"
        label="Categoria"
        options={optionsOf(CATEGORY_LABELS)}
        wrap={false}
      />
      <Row gap={space.medium} style={styles.pair}>
        <NumberField name="matchday" label="Giornata" style={styles.half} />
        <SeasonField name="season" label="Stagione" style={styles.half} />
      </Row>
      {warnings.matchday && <Notice tone="warning">{warnings.matchday}</Notice>}
      <CompetitionField placeholder="Tutti i gironi" />
      <PlayersField ranked hint="Sei giocatori diversi: il sesto è il «+1»." />
      {warnings.players && <Notice tone="warning">{warnings.players}</Notice>}
      <SuggestedPlayers />
    </>
  );
}

function GemmeFields() {
  const { setValue } = useFormContext();

  function unfile() {
    setValue("category", null);
    setValue("season", null);
  }

  return (
    <>
      <PlayersField hint="Il talento di cui parli, o più di uno." />
      <CompetitionField placeholder="Nessuna" onClear={unfile} />
    </>
  );
}

export function ColumnFields() {
  const KindFields = useWatch({ name: "kind" }) === "top5plus1" ? Top5plus1Fields : GemmeFields;
  return (
    <>
      <KindFields />
      <ArticleFields />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  half: { flex: 1 },
});
