import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

function openMaps(appleParameter, text) {
  const start = Platform.OS === "ios" ? `https://maps.apple.com/?${appleParameter}=` : "geo:0,0?q=";
  return Linking.openURL(start + encodeURIComponent(text));
}

// No Android calendar opens webcal: Google's takes a subscription on its web page.
function subscribeCalendar(feedUrl) {
  const webcalUrl = feedUrl.replace(/^https?:/, "webcal:");
  const googleUrl = `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`;
  return Linking.openURL(Platform.OS === "ios" ? webcalUrl : googleUrl);
}

async function sharePictureOf(view) {
  const uri = await captureRef(view, { format: "png" });
  await shareAsync(uri, { mimeType: "image/png", UTI: "public.png" });
}

/** What the app hands to the phone's other apps. */
export const otherApps = {
  showRoute: (address) => openMaps("daddr", address),
  searchMap: (text) => openMaps("q", text),
  subscribeCalendar,
  sharePictureOf,
};
