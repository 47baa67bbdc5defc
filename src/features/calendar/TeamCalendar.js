import { useState } from "react";
import { feedPathOf } from "../../../functions/domain/links.js";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Button } from "../../components/Button.js";
import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { Segments } from "../../components/Segments.js";
import { ShareButton } from "../../components/sharing/ShareButton.js";
import { Text } from "../../components/Text.js";
import { useOtherApp } from "../../components/useOtherApp.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { useLivePagedQuery } from "../../hooks/useFirestore.js";
import { useToday } from "../../hooks/useNow.js";
import { useServices } from "../../hooks/useServices.js";
import { teamFixturesSource, teamResultsSource } from "./queries.js";

const TABS = [
  {
    value: "fixtures",
    label: "Da giocare",
    sourceOf: teamFixturesSource,
    empty: {
      icon: "calendar-clear-outline",
      title: "Nessuna partita in programma",
      sentence: "Compariranno qui appena esce il calendario.",
    },
  },
  {
    value: "results",
    label: "Risultati",
    sourceOf: teamResultsSource,
    empty: {
      icon: "football-outline",
      title: "Ancora nessun risultato",
      sentence: "Compariranno qui dopo la prima partita.",
    },
  },
];

function renderMatch({ item }) {
  return <MatchRow match={item} showDay showCompetition showPlace />;
}

function Subscription({ teamId }) {
  const { linkUrl } = useServices();
  const subscribe = useOtherApp(
    (apps) => apps.subscribeCalendar(`${linkUrl}/${feedPathOf(teamId)}`),
    "Il calendario del telefono non si è aperto.",
  );
  return (
    <>
      <Button icon="calendar-outline" label="Aggiungi al calendario" onPress={subscribe} />
      <Text variant="meta" align="center">
        Si aggiorna da solo, ma può tardare di qualche ora.
      </Text>
    </>
  );
}

export function TeamCalendar({ team }) {
  const [tab, setTab] = useState("fixtures");
  const { sourceOf, empty } = TABS.find(({ value }) => value === tab);
  const matches = useLivePagedQuery(sourceOf(team.id, useToday()));
  const category = CATEGORY_LABELS[team.category];

  return (
    <Page
      title={team.name}
      subtitle={`Calendario · ${category}`}
      query={matches}
      actions={
        <ShareButton
          text={`Le partite di ${team.name} · ${category}`}
          path={`calendario/${team.id}`}
        />
      }
      toolbar={<Segments options={TABS} value={tab} onChange={setTab} />}
      footer={<Subscription teamId={team.id} />}
    >
      <QueryList key={tab} query={matches} renderItem={renderMatch} empty={empty} />
    </Page>
  );
}
