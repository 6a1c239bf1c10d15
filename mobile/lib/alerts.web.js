// expo-notifications has no local notifications on web, where the inbox is the only channel.

export const getAlertPermission = async () => 'unavailable';

export const requestAlertPermission = getAlertPermission;

export async function showAlert() {}

export async function dismissAlerts() {}

export function subscribeToAlertTaps() {
  return () => {};
}
