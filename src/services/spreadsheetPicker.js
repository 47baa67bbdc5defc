import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export const spreadsheetPicker = {
  /** The chosen file, or null. Any type is offered, since phones disagree on what a CSV is. */
  async pick() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBase64: () => file.base64() };
  },
};
