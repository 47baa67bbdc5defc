export async function moveAccountData() {}

export async function eraseAccountData() {}
