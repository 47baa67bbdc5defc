import { getDocumentAsync } from "expo-document-picker";

export const previewSpreadsheetPicker = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: true });
    if (!assets) return null;
    const [{ name, size, base64: dataUrl }] = assets;
    return { name, size, readBase64: async () => dataUrl.split(",").at(-1) };
  },
};
