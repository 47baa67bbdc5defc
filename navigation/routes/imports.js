import ImportScreen from "../../src/screens/editor/ImportScreen.js";

export const importsRoutes = [
  { name: "Import", component: ImportScreen, modal: true, editorOnly: true },
];
