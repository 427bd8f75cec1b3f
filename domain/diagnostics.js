export const DIAGNOSTIC_PLATFORMS = ['ios', 'android'];

/**
 * Every diagnostic event, with the allowed values of each of its fields. An event also carries
 * `platform` and `appVersion`. No field takes free text, so no event can identify a rider.
 */
export const DIAGNOSTIC_EVENTS = {
  app_opened: { language: ['en', 'zh-Hant'] },
  screen_viewed: {
    screen: [
      'Home',
      'Reminders',
      'Shuttles',
      'More',
      'RouteMap',
      'RouteTimetable',
      'StopDetail',
      'StopSearch',
      'ReminderSetup',
      'ActiveTrip',
      'Browser',
      'Settings',
      'About',
    ],
  },
  screen_crashed: {},
  feed_failed: { reason: ['timeout', 'network', 'server', 'malformed'] },
  reminder_saved: { type: ['arrival', 'getoff'] },
};
