export const sheetPicker = {};
