import { locationPermission, notificationPermission } from './permission.js';

// Stands in for a rider who opens system settings, allows everything and returns to the app.
async function grantPermissions() {
  locationPermission.grant();
  notificationPermission.grant();
  document.dispatchEvent(new Event('visibilitychange'));
}

export const systemSettings = {
  openAppSettings: grantPermissions,
  openLocationSettings: grantPermissions,
};
