import { searchNetwork } from './searchNetwork';
import { NETWORK } from '../../../test/fixtures/appNetwork';
import { LANGUAGES, localizeField } from '../../locales/languages';

function searchStopNames(text) {
  return searchNetwork(NETWORK, text).stops.map(({ name }) => name);
}

test.each([
  ['another case', 'hkust SOUTH', 'HKUST (South)'],
  ['missing spaces', 'hanghaustation', 'Hang Hau Station'],
  ['extra spaces', '  pik   uk ', 'Pik Uk Correctional Institute'],
  ['missing punctuation', 'st vincents', "St. Vincent's Catholic Church"],
  ['a curly apostrophe', 'Vincent’s', "St. Vincent's Catholic Church"],
  ['full-width letters', 'ＨＫＵＳＴ（Ｓ', 'HKUST (South)'],
  ['words in another order', 'south hkust', 'HKUST (South)'],
  ['the middle of a word', 'ust', 'HKUST (North)'],
  ['initials', 'tko station', 'Tseung Kwan O Station'],
  ['Chinese', '坑口站', 'Hang Hau Station'],
  ['Chinese with half-width brackets', '大學(南站)', 'HKUST (South)'],
  ['a Chinese abbreviation', '科大', 'HKUST (North)'],
  ['村 for 邨', '坪石村', 'Ping Shek Estate'],
  ['"gate"', 'north gate', 'HKUST (North)'],
  ['閘 for a campus gate', '南閘', 'HKUST (South)'],
  ['"MTR" for a station', 'hang hau mtr', 'Hang Hau Station'],
  ['地鐵站 for a station', '坑口地鐵站', 'Hang Hau Station'],
  ['a route number and a name', '792m pak s', 'Pak Sha Wan'],
])('finds a stop typed with %s', (_, text, expectedName) => {
  expect(searchStopNames(text)[0]).toBe(expectedName);
});

test.each(LANGUAGES)('finds every stop by its %s name', (language) => {
  const missedStops = NETWORK.stops.filter(
    (stop) => !searchNetwork(NETWORK, localizeField(stop, 'name', language)).stops.includes(stop)
  );

  expect(missedStops).toEqual([]);
});

test.each(['11m', '11 M', '１１Ｍ'])('finds route 11M and its stops from "%s"', (text) => {
  const { routes, stops } = searchNetwork(NETWORK, text);

  expect(routes.map(({ id }) => id)).toEqual(['11M']);
  expect(new Set(stops)).toEqual(
    new Set(NETWORK.stops.filter(({ routeIds }) => routeIds.includes('11M')))
  );
});

test('finds each route whose number starts with the text', () => {
  expect(searchNetwork(NETWORK, '11').routes.map(({ id }) => id)).toEqual(['11', '11M', '11S']);
});

test.each(['Mong Kok', '(.*', '🚐'])('finds nothing for "%s"', (text) => {
  expect(searchNetwork(NETWORK, text)).toEqual({ routes: [], stops: [] });
});
