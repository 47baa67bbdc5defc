import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { dialogs } from "./dialogs.js";
import { files } from "./files.js";
import { logger } from "./logger.js";
import { otherApps } from "./otherApps.js";
import { PhoneDateTimePicker } from "./PhoneDateTimePicker.js";
import { spreadsheetPicker } from "./spreadsheetPicker.js";

// Otherwise NetInfo calls a Google address every minute, for an answer that the app never reads.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** What any phone provides, with no account or key. */
export const phoneServices = {
  storage: AsyncStorage,
  network: NetInfo,
  logger,
  dialogs,
  DateTimePicker: PhoneDateTimePicker,
  files,
  otherApps,
  spreadsheetPicker,
};
