import { seasonAfter } from "../../../functions/domain/competitions/season.js";
import { ScrollArea } from "../../components/Page.js";
import { LifecycleMenu } from "../desk/LifecycleMenu.js";
import { LinkRow, Menu } from "../desk/Menu.js";
import { FixturesMenu } from "./FixturesMenu.js";

export function CompetitionSettings({ competition }) {
  const params = { competitionId: competition.id };
  return (
    <ScrollArea>
      <Menu>
        <LinkRow
          icon="create-outline"
          title="Modifica"
          subtitle="Nome, categoria, diretta e squadre"
          to="CompetitionForm"
          params={params}
        />
        <LinkRow
          icon="podium-outline"
          title="Regole della classifica"
          subtitle="Penalizzazioni, ritiri, zone, parità e durata"
          to="TableRulesForm"
          params={params}
        />
        <LinkRow
          icon="leaf-outline"
          title="Nuova stagione"
          subtitle={`Prepara la ${seasonAfter(competition.season)} con queste squadre`}
          to="NewSeasonForm"
          params={params}
        />
        <LinkRow icon="eye-outline" title="Vedi come i lettori" to="Competition" params={params} />
      </Menu>
      <LifecycleMenu kind="competition" entity={competition} />
      <FixturesMenu competition={competition} />
    </ScrollArea>
  );
}
