export const STORE_NAME = "standIn";

/** `ask(path)` reads from the stand-in store, and `ask(path, body)` posts. Unknown gives null. */
export function storeClientOf(url) {
  return async function ask(path, body) {
    const headers = { "content-type": "application/json" };
    const post = body && { method: "POST", headers, body: JSON.stringify(body) };
    const response = await fetch(url + path, post);
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`The stand-in store answered ${response.status}.`);
    return response.json();
  };
}

/** What a phone learns of a purchase. */
export function transactionOf({ transactionId, checkoutId, productId, proof, state }) {
  const isPending = state === "pending";
  return { store: STORE_NAME, transactionId, checkoutId, productId, proof, isPending };
}
