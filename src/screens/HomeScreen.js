import { ScrollArea } from "../components/Page.js";
import { QueryState } from "../components/QueryState.js";
import { useFollows } from "../features/follows/useFollows.js";
import { FollowedHome } from "../features/home/FollowedHome.js";
import { FollowPrompt } from "../features/home/FollowPrompt.js";
import { HomePage } from "../features/home/HomePage.js";

export default function HomeScreen() {
  const follows = useFollows();
  if (follows.data?.length > 0) return <FollowedHome follows={follows.data} />;

  return (
    <HomePage query={follows}>
      <ScrollArea>
        <QueryState query={follows}>{() => <FollowPrompt />}</QueryState>
      </ScrollArea>
    </HomePage>
  );
}
