export async function syncDocuments(): Promise<void> {}
