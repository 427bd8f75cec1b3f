const LOCATION_REFUSALS = {
  granted: null,
  approximate: 'locationApproximate',
  disabled: 'locationDisabled',
  denied: 'locationDenied',
  undetermined: 'locationDenied',
};

// Each function prompts if the system still allows it, and resolves to a refusal or null.

export async function requireNotifications({ notifications }) {
  let permission = await notifications.permission();
  if (permission === 'undetermined') permission = await notifications.requestPermission();
  return permission === 'granted' ? null : 'notificationsDenied';
}

async function requireLocation({ location }) {
  let permission = await location.getPermission();
  if (permission === 'undetermined') permission = await location.requestPermission();
  return LOCATION_REFUSALS[permission];
}

export async function requireTripPermissions(adapters) {
  return (await requireLocation(adapters)) ?? requireNotifications(adapters);
}
