import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { Platform } from "react-native";

// expo-notifications is native code. This follows its source.

let system;

export const AndroidImportance = { LOW: 4, HIGH: 6 };

function subscribe(eventName, listener) {
  const { events } = system;
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}

export async function getPermissionsAsync() {
  const { status } = system;
  return { status, granted: status === "granted", canAskAgain: status !== "denied" };
}

export async function requestPermissionsAsync() {
  system.channelsAtPrompt = [...system.channelIds];
  system.status = system.answer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id) {
  system.channelIds.add(id);
}

export async function getDevicePushTokenAsync() {
  system.token ??= randomUUID();
  return { data: system.token };
}

export async function unregisterForNotificationsAsync() {
  system.token = null;
}

export function setNotificationHandler(handler) {
  system.handler = handler;
}

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export const dismissAllNotificationsAsync = async () => {};
export const getLastNotificationResponse = () => system.lastResponse;
export const addNotificationReceivedListener = (listener) => subscribe("message", listener);
export const addNotificationResponseReceivedListener = (listener) => subscribe("tap", listener);

function notificationOf({ title, body, tag, ...data }) {
  const trigger = { type: "push", ...(Platform.OS === "android" && { remoteMessage: {} }) };
  return { request: { identifier: tag, content: { title, body, data }, trigger } };
}

// The handler is not asked about an Android data message, which is therefore not shown.
async function receiveInFront(notification) {
  const { identifier, content, trigger } = notification.request;
  system.events.emit("message", notification);
  if (trigger.remoteMessage) return;
  const { shouldShowBanner } = await system.handler.handleNotification(notification);
  if (shouldShowBanner) system.banners.push({ tag: identifier, ...content });
}

export function scheduleNotificationAsync(request) {
  return receiveInFront({ request });
}

/** Resets the phone's system, and gives what a test can make happen on it. */
export function aNewSystem() {
  system = {
    status: "undetermined",
    answer: "granted",
    lastResponse: null,
    banners: [],
    channelIds: new Set(),
    events: new EventEmitter(),
  };
  return {
    channelsAtPrompt: () => system.channelsAtPrompt,
    willAnswer(answer) {
      system.answer = answer;
    },
    banners: system.banners,
    deliver: (message) => receiveInFront(notificationOf(message)),
    tap(message) {
      system.lastResponse = { notification: notificationOf(message) };
      system.events.emit("tap", system.lastResponse);
    },
  };
}
