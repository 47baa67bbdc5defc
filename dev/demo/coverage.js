export async function addDemoCoverage() {}
