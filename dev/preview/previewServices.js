import { getDocumentAsync } from "expo-document-picker";
import { captureRef } from "react-native-view-shot";
import { PreviewDateTimePicker } from "./PreviewDateTimePicker.js";
import { previewFiles } from "./previewFiles.js";

const dialogs = {
  confirm: async ({ title, message }) => window.confirm([title, message].join("\n\n")),
  async choose({ title, message, options }) {
    const list = options.map(({ label }, index) => `${index + 1}. ${label}`).join("\n");
    const number = window.prompt([title, message, list].join("\n\n"), "1");
    return number === null ? null : (options[Number(number || 1) - 1]?.value ?? null);
  },
  shareText: async (message) => window.alert(message),
};

const otherApps = {
  showRoute: async (address) => window.alert(address),
  searchMap: async (text) => window.alert(text),
  subscribeCalendar: async (feedUrl) => window.open(feedUrl),
  async sharePictureOf(view) {
    const href = await captureRef(view, { result: "data-uri" });
    Object.assign(document.createElement("a"), { href, download: "tribunetta.png" }).click();
  },
};

const spreadsheetPicker = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: true });
    if (!assets) return null;
    const [{ name, size, base64: dataUrl }] = assets;
    return { name, size, readBase64: async () => dataUrl.split(",").at(-1) };
  },
};

// The emulators are on this computer, so the preview starts online even where there is no network.
const network = {
  addEventListener(listener) {
    const onChange = ({ type }) => listener({ isConnected: type === "online" });
    const subscription = new AbortController();
    window.addEventListener("online", onChange, { signal: subscription.signal });
    window.addEventListener("offline", onChange, { signal: subscription.signal });
    listener({ isConnected: true });
    return () => subscription.abort();
  },
};

/** Stand-ins for what a phone has and a browser lacks. */
export const previewServices = {
  dialogs,
  network,
  otherApps,
  DateTimePicker: PreviewDateTimePicker,
  files: previewFiles,
  spreadsheetPicker,
};
