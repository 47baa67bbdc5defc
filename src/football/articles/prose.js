const WORDS_A_MINUTE = 200;

export function paragraphsOf(text) {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "");
}

export function readingMinutesOf(text) {
  return Math.ceil(text.split(/\s+/).length / WORDS_A_MINUTE);
}

// Phones' keyboards type a curly apostrophe where an imported roster has a straight one.
const withPlainApostrophes = (text) => text.replaceAll("’", "'");
const isLetter = (character = "") => character.toLowerCase() !== character.toUpperCase();

function mentionsOf({ id, name }, paragraph) {
  const text = withPlainApostrophes(paragraph);
  const sought = withPlainApostrophes(name);
  const mentions = [];
  for (let start = text.indexOf(sought); start >= 0; start = text.indexOf(sought, start + 1)) {
    const end = start + sought.length;
    const isWholeName = !isLetter(text[start - 1]) && !isLetter(text[end]);
    if (isWholeName) mentions.push({ playerId: id, start, end });
  }
  return mentions;
}

/**
 * A paragraph as runs of `{ text, playerId }`, where a player's full name has their id. A name
 * that two of the players share stays plain text.
 */
export function runsOf(paragraph, players) {
  const hasNamesake = (player) =>
    players.some(({ id, name }) => name === player.name && id !== player.id);
  const mentions = players
    .filter((player) => !hasNamesake(player))
    .flatMap((player) => mentionsOf(player, paragraph))
    .sort((first, second) => first.start - second.start || second.end - first.end);

  const runs = [];
  let position = 0;
  for (const { playerId, start, end } of mentions) {
    if (start < position) continue;
    runs.push({ text: paragraph.slice(position, start), playerId: null });
    runs.push({ text: paragraph.slice(start, end), playerId });
    position = end;
  }
  runs.push({ text: paragraph.slice(position), playerId: null });
  return runs.filter(({ text }) => text !== "");
}
