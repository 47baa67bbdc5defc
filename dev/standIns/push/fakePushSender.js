/** The server's `pushSender`, delivering to the stand-in push service at `url`. */
export function createFakePushSender(url) {
  async function send(message, phones) {
    const tokens = phones.map(({ token }) => token);
    const response = await fetch(`${url}/messages`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ message, tokens }),
    });
    return { deadTokens: [], failedTokens: response.ok ? [] : tokens };
  }

  return { send };
}
