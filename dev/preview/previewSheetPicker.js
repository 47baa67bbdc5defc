export const previewSheetPicker = {};
