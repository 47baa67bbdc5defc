const ACCEPTANCE_CHECKS = [
  "emptyFeed",
  "followingATeam",
  "liveCoverageLimit",
  "liveGoal",
  "mediaPurchase",
  "offlineCache",
  "paywallGate",
  "playerTotals",
  "standings",
  "subscribing",
  "top5plus1Validation",
  "undo",
];
const MAIN_JOURNEYS = [
  "correspondents",
  "doubleTap",
  "inbox",
  "lateTaps",
  "matchPreview",
  "mergePlayers",
  "movedMatch",
  "pendingPayment",
  "playOff",
  "scouting",
  "search",
  "seasonEnd",
  "sharing",
  "suspensions",
  "takedown",
  "twoPhones",
];
const WITH_PLATFORM_CODE = [
  "billing",
  "dialogs",
  "PhoneDateTimePicker",
  "phoneServices",
  "push",
  "Sheet",
  "Toast",
];

/** The acceptance and phone test files that run on the Android preset as well as on the iOS one. */
export const ON_BOTH_PRESETS = [...ACCEPTANCE_CHECKS, ...MAIN_JOURNEYS, ...WITH_PLATFORM_CODE];
