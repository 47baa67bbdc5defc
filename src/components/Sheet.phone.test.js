import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { createContext, useContext, useState } from "react";
import { Text } from "react-native";
import { Sheet } from "./Sheet.js";

const Stack = createNativeStackNavigator();
const TeamContext = createContext("nessuna squadra");

function TeamName() {
  return <Text>{useContext(TeamContext)}</Text>;
}

function FormScreen({ navigation }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <TeamContext value="Aurora">
      {isOpen && (
        <Sheet title="Chi ha segnato?" onClose={() => setIsOpen(false)}>
          <TeamName />
          <Text onPress={() => navigation.navigate("Team")}>Apri la squadra</Text>
        </Sheet>
      )}
    </TeamContext>
  );
}

async function showSheet() {
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Form" component={FormScreen} />
        <Stack.Screen name="Team" component={TeamName} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return screen.findByRole("heading", { name: "Chi ha segnato?" });
}

test("a sheet's content has the contexts of its screen", async () => {
  await showSheet();

  expect(screen.getByText("Aurora")).toBeOnTheScreen();
});

test("the close button closes a sheet", async () => {
  const title = await showSheet();

  fireEvent.press(screen.getByRole("button", { name: "Chiudi" }));

  expect(title).not.toBeOnTheScreen();
});

test("a tap on the backdrop closes a sheet", async () => {
  const title = await showSheet();

  fireEvent.press(screen.getByTestId("backdrop", { includeHiddenElements: true }));

  expect(title).not.toBeOnTheScreen();
});

test.each([
  ["Android's back button", "requestClose"],
  ["VoiceOver's escape gesture", "accessibilityEscape"],
])("%s closes a sheet", async (way, event) => {
  const title = await showSheet();

  fireEvent(title, event);

  expect(title).not.toBeOnTheScreen();
});

test("a sheet closes when another screen opens", async () => {
  const title = await showSheet();

  fireEvent.press(screen.getByText("Apri la squadra"));

  expect(title).not.toBeOnTheScreen();
});
