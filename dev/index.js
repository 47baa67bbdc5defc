import { registerRootComponent } from "expo";
import * as firebaseAuth from "firebase/auth";
import { Platform } from "react-native";
import App from "../App.js";
import { phoneServices } from "../src/services/phoneServices.js";
import { BillingPanel } from "./BillingPanel.js";
import { createEmulatedFirebase } from "./emulatedFirebase.js";
import { functionUrlOf, LOOPBACK, standInsUrlOf, suiteOfProject } from "./emulators/suites.js";
import { createFakeBilling } from "./fakeBilling.js";
import { createFakePush } from "./fakePush.js";
import { previewGallery } from "./preview/previewFiles.js";
import { previewServices } from "./preview/previewServices.js";
import { addPreviewStyles } from "./preview/previewStyles.js";
import { PushBanner } from "./PushBanner.js";

const isPreview = Platform.OS === "web";
const suite = suiteOfProject(process.env.EXPO_PUBLIC_EMULATOR_PROJECT);
const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
const standInsUrl = standInsUrlOf(suite, host);
const { storage } = phoneServices;
const persistence = isPreview
  ? firebaseAuth.browserLocalPersistence
  : firebaseAuth.getReactNativePersistence(storage);

const services = {
  ...phoneServices,
  ...(isPreview && previewServices),
  firebase: createEmulatedFirebase({ ...suite, host, persistence }),
  billing: createFakeBilling({ url: `${standInsUrl}/store`, storage }),
  push: createFakePush({ url: `${standInsUrl}/push`, storage }),
  // expo-media-library throws as it loads in a browser.
  gallery: isPreview ? previewGallery : require("../src/services/gallery.js").gallery,
  linkUrl: functionUrlOf(suite, "links").replace(LOOPBACK, host),
  legalLinks: { terms: `${standInsUrl}/store/terms`, privacy: `${standInsUrl}/store/privacy` },
  storeUrl: `${standInsUrl}/store/app`,
};

function DevApp() {
  return (
    <>
      <App services={services} />
      <PushBanner push={services.push} />
      <BillingPanel billing={services.billing} />
    </>
  );
}

if (isPreview) addPreviewStyles();
registerRootComponent(DevApp);
