import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Chips } from "../../components/Chips.js";
import { MatchList } from "../../football/matches/MatchList.js";
import { liveFilterOf } from "./liveFilter.js";

const offersAChoice = (step) => step.options.length > 1;

function FilterStep({ step, allLabel, ...chips }) {
  if (!offersAChoice(step)) return null;
  const options = [{ value: null, label: allLabel }, ...step.options];
  return <Chips options={options} value={step.value} {...chips} />;
}

export function LiveList({ query }) {
  const navigation = useNavigation();
  const [choices, setChoices] = useState({});
  const { category, competition } = liveFilterOf(query.data ?? [], choices);

  const filter = (
    <>
      <FilterStep
        label="Categoria"
        allLabel="Tutte"
        step={category}
        onChange={(value) => setChoices({ category: value })}
      />
      <FilterStep
        label="Competizione"
        allLabel="Tutti i gironi"
        step={competition}
        onChange={(competitionId) => setChoices({ category: category.value, competitionId })}
      />
    </>
  );
  const empty = {
    icon: "radio-outline",
    title: "Nessuna partita in corso",
    sentence: "Al calcio d'inizio le partite in diretta compaiono qui da sole.",
    action: { label: "Vai al calendario", onPress: () => navigation.navigate("Calendar") },
  };

  return (
    <MatchList
      query={query}
      matches={competition.matches}
      showEvents
      header={[category, competition].some(offersAChoice) && filter}
      empty={empty}
    />
  );
}
