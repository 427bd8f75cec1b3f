/** A permission that sessionStorage presets under `key`. A prompt always grants it. */
function createPermission(key) {
  const getState = async () => sessionStorage.getItem(key) ?? 'undetermined';
  const grant = () => sessionStorage.setItem(key, 'granted');
  return {
    getState,
    grant,
    async request() {
      if ((await getState()) === 'undetermined') grant();
      return getState();
    },
  };
}

export const locationPermission = createPermission('locationPermission');
export const notificationPermission = createPermission('notificationPermission');
