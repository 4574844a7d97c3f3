export async function refreshChart(): Promise<void> {}
