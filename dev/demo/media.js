export async function addDemoMedia() {}
