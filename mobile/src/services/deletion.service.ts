export async function retryDeletion(): Promise<void> {}
