import { configure } from "@testing-library/react-native";
import { setLogLevel } from "firebase/firestore";

// Native modules, which do not exist under Jest.
jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock.js"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({ createURL: (path) => `tribunetta://${path}` }));
jest.mock("expo-video", () => require("./expoVideoMock.js"));

configure({ asyncUtilTimeout: 40_000 });

// React captures a stack for each element that it creates, and Jest asks for 100 frames of each.
Error.stackTraceLimit = 10;

// Tests cut the signal on purpose, and Firestore would log each retry.
setLogLevel("silent");

// The real server answers when it does, which is rarely inside an act() scope.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes("not wrapped in act")) logError(message, ...details);
};
