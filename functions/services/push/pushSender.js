import * as logger from "firebase-functions/logger";

async function sendThrough(sender, message, tokens) {
  if (!sender || tokens.length === 0) return { deadTokens: [], failedTokens: [] };
  try {
    return await sender.send(message, tokens);
  } catch (error) {
    logger.error("A push service failed", error);
    return { deadTokens: [], failedTokens: tokens };
  }
}

/**
 * The server's `pushSender`, from a sender for `android` and one for `ios`; a platform without one
 * gets no alerts. `send(message, phones)` resolves to the `deadTokens`, which are to be forgotten,
 * and the `failedTokens`, which are worth another try.
 */
export function createPushSender(sendersByPlatform) {
  async function send(message, phones) {
    const outcomes = await Promise.all(
      Object.entries(sendersByPlatform).map(([platform, sender]) => {
        const ofPlatform = phones.filter((phone) => phone.platform === platform);
        const tokens = ofPlatform.map(({ token }) => token);
        return sendThrough(sender, message, tokens);
      }),
    );
    return {
      deadTokens: outcomes.flatMap(({ deadTokens }) => deadTokens),
      failedTokens: outcomes.flatMap(({ failedTokens }) => failedTokens),
    };
  }

  return { send };
}
