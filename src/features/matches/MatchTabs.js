import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { placeOf } from "../../../functions/domain/teams/ground.js";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { ScrollArea } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { Text } from "../../components/Text.js";
import { scoreNoteOf, moveNoteOf, resumptionNoteOf } from "../../football/matches/labels.js";
import { Scoreboard } from "../../football/matches/Scoreboard.js";
import { useMatchEvents } from "../../football/matches/useMatch.js";
import { useToday } from "../../hooks/useNow.js";
import { useRefreshScreen } from "../../hooks/useRefreshScreen.js";
import { colors, space } from "../../theme/tokens.js";
import { BoxScoreTab } from "../boxScore/BoxScoreTab.js";
import { MediaTab } from "../media/MediaTab.js";
import { DirectionsRow } from "./DirectionsRow.js";
import { RatingsTab } from "./RatingsTab.js";
import { ReportTab } from "./ReportTab.js";
import { TimelineTab } from "./TimelineTab.js";

const TABS = [
  { value: "timeline", label: "Eventi" },
  { value: "report", label: "Cronaca" },
  { value: "boxScore", label: "Tabellino" },
  { value: "ratings", label: "Pagelle" },
];
const MEDIA = { value: "media", label: "Media" };
const MEDIA_WITH_PHOTOS = { ...MEDIA, icon: "camera", spokenLabel: "Media, con foto" };

/** The scoreboard, with the competition under it and, until kick-off, the ground. */
function MatchHeader({ match }) {
  const navigation = useNavigation();
  const { competitionId, competition } = match;
  const place = match.homeScore === null && placeOf(match);
  const note = resumptionNoteOf(match) ?? scoreNoteOf(match);
  return (
    <Scoreboard match={match}>
      {note ? (
        <Text variant="pill" color={colors.amber} align="center">
          {note}
        </Text>
      ) : null}
      <View style={styles.foot}>
        <Divider />
        <ListRow
          role="link"
          icon="trophy-outline"
          title={competition.name}
          onPress={() => navigation.navigate("Competition", { competitionId })}
        />
        {place && <Divider />}
        {place && <DirectionsRow place={place} homeTeam={match.homeTeam} />}
      </View>
    </Scoreboard>
  );
}

export function MatchTabs({ match, tab, onChange }) {
  const refresh = useRefreshScreen();
  // Held here, so that coming back from another tab does not read every event again.
  const events = useMatchEvents(match);
  const moveNote = moveNoteOf(match, useToday());
  const tabs = [...TABS, match.photosPublishedAt ? MEDIA_WITH_PHOTOS : MEDIA];
  const header = (
    <>
      {moveNote ? (
        <Notice tone="warning" icon="swap-horizontal">
          {moveNote}
        </Notice>
      ) : null}
      <MatchHeader match={match} />
      <Segments options={tabs} value={tab} onChange={onChange} />
    </>
  );

  // Hundreds of photos need a virtualised list, which cannot sit inside a scroll area.
  if (tab === "media") return <MediaTab match={match} header={header} />;
  return (
    <ScrollArea onRefresh={refresh}>
      {header}
      {tab === "timeline" && <TimelineTab match={match} events={events} />}
      {tab === "report" && <ReportTab match={match} />}
      {tab === "boxScore" && <BoxScoreTab match={match} />}
      {tab === "ratings" && <RatingsTab match={match} />}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  foot: { marginBottom: -space.medium },
});
