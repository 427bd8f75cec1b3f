import about from './about.json';
import alerts from './alerts.json';
import arrivals from './arrivals.json';
import common from './common.json';
import home from './home.json';
import links from './links.json';
import map from './map.json';
import notifications from './notifications.json';
import permissions from './permissions.json';
import reminderSetup from './reminderSetup.json';
import reminders from './reminders.json';
import routeMap from './routeMap.json';
import search from './search.json';
import settings from './settings.json';
import shuttles from './shuttles.json';
import stop from './stop.json';
import timetable from './timetable.json';
import trip from './trip.json';

export default {
  about,
  alerts,
  arrivals,
  common,
  home,
  links,
  map,
  notifications,
  permissions,
  reminderSetup,
  reminders,
  routeMap,
  search,
  settings,
  shuttles,
  stop,
  timetable,
  trip,
};
