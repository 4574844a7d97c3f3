/** A phone build is installed and updated by its store, so only the web version has work to do. */
export async function keepInstalled(): Promise<void> {}
