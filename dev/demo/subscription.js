export async function addDemoSubscription() {}
