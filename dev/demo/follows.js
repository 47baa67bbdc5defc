export async function addDemoFollows() {}
