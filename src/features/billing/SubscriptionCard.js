export function SubscriptionCard() {
  return null;
}
