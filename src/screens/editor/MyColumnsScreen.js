import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { ColumnTitle } from "../../features/columns/ColumnTitle.js";
import { newId } from "../../lib/newId.js";
import { DraftStatus } from "../../newsroom/drafts/DraftStatus.js";
import { useMyColumns } from "../../newsroom/writing/useMyColumns.js";

const NO_COLUMNS = {
  icon: "create-outline",
  title: "Non hai ancora scritto rubriche",
  sentence: "Scegli i sei migliori di una giornata, o racconta un talento da seguire.",
};

export default function MyColumnsScreen({ navigation }) {
  const { query, columns } = useMyColumns();
  const open = ({ id, kind }) => navigation.navigate("ColumnForm", { columnId: id, kind });
  const start = (kind) => open({ id: newId(), kind });

  const footer = (
    <Row>
      <Button
        variant="secondary"
        label="Nuova Gemma"
        onPress={() => start("gemme")}
        style={styles.half}
      />
      <Button label="Nuova Top 5+1" onPress={() => start("top5plus1")} style={styles.half} />
    </Row>
  );

  return (
    <Page title="Le mie rubriche" query={query} footer={footer}>
      <QueryList
        query={query}
        items={columns}
        empty={NO_COLUMNS}
        renderItem={({ item }) => (
          <Card onPress={() => open(item)}>
            <ColumnTitle column={item} />
            <DraftStatus status={item.status} />
          </Card>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
