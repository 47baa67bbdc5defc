export async function addDemoPress() {}
