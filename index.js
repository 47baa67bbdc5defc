import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { getReactNativePersistence } from "firebase/auth";
import { Platform } from "react-native";
import App from "./App.js";
import { createBilling } from "./src/services/billing.js";
import { createFirebase } from "./src/services/firebase.js";
import { gallery } from "./src/services/gallery.js";
import { phoneServices } from "./src/services/phoneServices.js";
import { createPush } from "./src/services/push.js";
import { readSettings } from "./src/services/settings.js";

const settings = readSettings(Constants.expoConfig.extra);
const persistence = getReactNativePersistence(phoneServices.storage);

const services = {
  ...phoneServices,
  firebase: createFirebase({ options: settings.firebase, persistence }),
  billing: createBilling({ packageName: settings.appId }),
  push: createPush(),
  gallery,
  linkUrl: settings.linkUrl,
  legalLinks: settings.legalLinks,
  storeUrl: Platform.select(settings.storeUrls),
};

function StoreApp() {
  return <App services={services} />;
}

registerRootComponent(StoreApp);
