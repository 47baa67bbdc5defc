import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

// expo-notifications is native code. This follows its types and documentation.

let system;

export const AndroidImportance = { HIGH: 6 };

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

function notificationOf({ title, body, ...data }) {
  return { request: { content: { title, body, data } } };
}

/** Resets the phone's system, and gives what a test can make happen on it. */
export function aNewSystem() {
  system = {
    status: "undetermined",
    answer: "granted",
    lastResponse: null,
    channelIds: new Set(),
    events: new EventEmitter(),
  };
  return {
    channelsAtPrompt: () => system.channelsAtPrompt,
    willAnswer(answer) {
      system.answer = answer;
    },
    deliver(message) {
      system.events.emit("message", notificationOf(message));
      return system.handler.handleNotification(notificationOf(message));
    },
    tap(message) {
      system.lastResponse = { notification: notificationOf(message) };
      system.events.emit("tap", system.lastResponse);
    },
  };
}
