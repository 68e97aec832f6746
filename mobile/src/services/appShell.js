/** A phone has the app installed, so it starts without a connection anyway. */
export async function keepAppShell() {}
