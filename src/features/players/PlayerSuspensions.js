import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../components/ListCard.js";
import { SuspensionRow } from "../../football/discipline/SuspensionsCard.js";

export function PlayerSuspensions({ suspensions }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {suspensions.map(({ competition, ...suspension }, index) => (
        <SuspensionRow
          key={index}
          title={competition.name}
          suspension={suspension}
          onPress={() => navigation.navigate("Suspensions", { competitionId: competition.id })}
        />
      ))}
    </ListCard>
  );
}
