import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import {
  ALERT_CHANNEL_ID,
  channelIdOf,
  QUIET_CHANNEL_ID,
} from "../../functions/domain/alerts/alertMessages.js";

function permissionOf({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

// Android 13 shows its prompt only to an app that has a channel.
async function createChannels() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: "Partite che segui",
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(QUIET_CHANNEL_ID, {
    name: "Rettifiche senza suono",
    importance: Notifications.AndroidImportance.LOW,
  });
}

async function getPermission() {
  return permissionOf(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  await createChannels();
  return permissionOf(await Notifications.requestPermissionsAsync());
}

// Older Androids grant the permission unasked, so the channel may not be there yet.
async function getToken() {
  await createChannels();
  return (await Notifications.getDevicePushTokenAsync()).data;
}

async function giveUpToken() {
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

function messageOf(notification) {
  const { data, title, body } = notification.request.content;
  return { id: data?.id, kind: data?.kind, matchId: data?.matchId, title, body };
}

/** Gives a function that says true the first time it is handed a notification's message. */
function createRepeatFilter() {
  const seenIds = new Set();
  return function isFirst(notification) {
    const { id } = messageOf(notification);
    const wasSeen = seenIds.has(id);
    seenIds.add(id);
    return !wasSeen;
  };
}

function onMessage(listener) {
  const isFirst = createRepeatFilter();
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    if (isFirst(notification)) listener(messageOf(notification));
  });
  return () => subscription.remove();
}

function onTap(listener) {
  function handOver({ notification }) {
    const { id, kind, matchId } = messageOf(notification);
    Notifications.clearLastNotificationResponse();
    listener({ id, kind, matchId });
  }

  const tapThatStartedTheApp = Notifications.getLastNotificationResponse();
  if (tapThatStartedTheApp) handOver(tapThatStartedTheApp);
  const subscription = Notifications.addNotificationResponseReceivedListener(handOver);
  return () => subscription.remove();
}

// Android's alerts are data messages, which expo-notifications shows only while the app is away.
function showDataMessage({ request: { identifier, content, trigger } }) {
  if (!trigger?.remoteMessage) return;
  const { title, body, data } = content;
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data },
    trigger: { channelId: channelIdOf(data ?? {}) },
  });
}

function showAlertsWhileInFront() {
  Notifications.addNotificationReceivedListener(showDataMessage);
  const isFirst = createRepeatFilter();
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = isFirst(notification);
      const rings = isShown && !notification.request.content.data?.isQuiet;
      return {
        shouldShowBanner: rings,
        shouldShowList: isShown,
        shouldPlaySound: rings,
        shouldSetBadge: false,
      };
    },
  });
}

/**
 * The app's `Push`. A permission is "granted", "undetermined" while the phone may still ask, or
 * "denied". The token is FCM's on Android and APNs' on iOS. `onMessage` hears of alerts that come
 * while the app is in front, and `onTap` of those tapped; each returns the function that stops it.
 */
export function createPush() {
  showAlertsWhileInFront();
  return {
    platform: Platform.OS,
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    getToken,
    giveUpToken,
    onMessage,
    onTap,
  };
}
