import { dayFrom } from "./text.js";

const DAY = "(?<day>\\d\\d?)[/.-](?<month>\\d\\d?)(?:[/.-](?<year>\\d{2,4}))?";
const TIME = "(?<hour>\\d\\d?)[:.](?<minute>\\d\\d)(?:[:.]\\d\\d)?(?: ?(?<half>[AP])M)?";
const SENDER = "(?<sender>[^:]{1,80})";

// As WhatsApp exports on an iPhone and on Android, as its website copies, and as Telegram does.
const STAMPS = [
  `^\\[${DAY},? ${TIME}\\] ${SENDER}:`,
  `^${DAY},? ${TIME} - ${SENDER}:(?!\\d)`,
  `^\\[${TIME},? ${DAY}\\] ${SENDER}:`,
  `^${SENDER}, \\[${DAY} ${TIME}\\]$`,
].map((stamp) => new RegExp(stamp, "i"));

export function hasStamp({ text }) {
  return STAMPS.some((stamp) => stamp.test(text));
}

function sentAt({ day, month, year, hour, minute, half }, today) {
  const thisYear = Number(today.slice(0, 4));
  // A phone that is set to American English writes the month first.
  const days = year
    ? [dayFrom(day, month, year), dayFrom(month, day, year)]
    : [thisYear, thisYear - 1].map((each) => dayFrom(day, month, each));
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return {
    day: days.find((each) => each && each <= today) ?? today,
    minutes: 60 * hours + Number(minute),
  };
}

/**
 * A chat's messages as `{ sender, day, minutes, lines }`, the lines without their stamp. Text that
 * has no stamp is of today, and an empty line parts it.
 */
export function messagesOf(lines, today) {
  const unstamped = () => ({ sender: null, day: today, minutes: null, lines: [] });
  const messages = [unstamped()];
  for (const { row, text } of lines) {
    const stamp = STAMPS.map((pattern) => text.match(pattern)).find(Boolean);
    if (stamp)
      messages.push({ sender: stamp.groups.sender, ...sentAt(stamp.groups, today), lines: [] });
    else if (text === "" && !messages.at(-1).sender) messages.push(unstamped());

    const said = text.slice(stamp?.[0].length ?? 0).trim();
    const message = messages.at(-1);
    if (said !== "") message.lines.push({ row, text: said, minutes: message.minutes });
  }
  return messages.filter((message) => message.lines.length > 0);
}
