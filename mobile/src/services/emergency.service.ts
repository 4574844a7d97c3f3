export async function refreshEmergencyContacts(): Promise<void> {}
