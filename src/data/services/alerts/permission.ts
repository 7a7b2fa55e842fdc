export async function askForAlertPermission(): Promise<void> {}
