import { grantPermissions } from './permission.js';

/** Stands in for a rider who opens system settings and allows everything. */
export const systemSettings = {
  openAppSettings: grantPermissions,
  openLocationSettings: grantPermissions,
};
