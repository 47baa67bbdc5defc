import { PreviewDateTimePicker } from "./PreviewDateTimePicker.js";
import { previewFiles } from "./previewFiles.js";
import { previewSheetPicker } from "./previewSheetPicker.js";

const dialogs = {
  confirm: async ({ title, message }) => window.confirm([title, message].join("\n\n")),
  shareText: async (message) => window.alert(message),
};

/** Stand-ins for what a phone has and a browser lacks. */
export const previewServices = {
  dialogs,
  DateTimePicker: PreviewDateTimePicker,
  files: previewFiles,
  sheetPicker: previewSheetPicker,
};
