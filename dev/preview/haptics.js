export const haptics = {
  async vibrate() {
    console.info('Vibration');
  },
};
