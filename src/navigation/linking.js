export const LINKING = {
  prefixes: ['yaulok://'],
  config: {
    // A screen that a link opens from a cold start has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Reminders: 'reminders', Shuttles: 'shuttles', More: 'more' } },
      StopSearch: 'search',
      StopDetail: 'stop/:stopId',
      RouteMap: 'route/:routeId',
      RouteTimetable: 'route/:routeId/timetable',
      ActiveTrip: 'trip',
      Settings: 'settings',
      About: 'about',
    },
  },
};
