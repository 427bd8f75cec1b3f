import { LANGUAGES, localizeField } from '../../locales/languages';

// Each Chinese character is a word, so that the abbreviation 科大 matches 香港科技大學.
const WORD_PATTERN = /\p{Script=Han}|[a-z0-9]+/gu;
const IGNORED_CHARACTERS = /[\u0300-\u036f'’]/g;
const NO_MATCH = -1;
// Each pattern is replaced in both names and queries, so that riders' wording matches the feed's.
const SYNONYMS = [
  [/邨/g, '村'],
  [/閘|[港地]鐵站?/g, '站'],
  [/\bmtr( station)?\b/g, 'station'],
  [/ gate\b/g, ''],
];

/** Splits `text` into words, without case, accents, punctuation or full-width forms. */
function splitWords(text) {
  const normalizedText = SYNONYMS.reduce(
    (currentText, [pattern, replacement]) => currentText.replace(pattern, replacement),
    text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '')
  );
  return normalizedText.match(WORD_PATTERN) ?? [];
}

function getRouteNumber(route) {
  return splitWords(route.shortName).join('');
}

/** Returns the rank of the best rule by which `stop` matches, from 0, or NO_MATCH. */
function rankStop({ routesById }, stop, queryWords) {
  const query = queryWords.join('');
  const wordLists = LANGUAGES.map((language) => splitWords(localizeField(stop, 'name', language)));
  const names = wordLists.map((words) => words.join(''));
  const initials = wordLists.map((words) => words.map(([initial]) => initial).join(''));
  const routeNumbers = stop.routeIds.map((routeId) => getRouteNumber(routesById.get(routeId)));
  const terms = [...wordLists.flat(), ...initials];
  const isKnownWord = (word) =>
    routeNumbers.includes(word) || terms.some((term) => term.startsWith(word));
  return [
    names.some((name) => name.startsWith(query)),
    queryWords.every(isKnownWord),
    queryWords.every((word) => names.some((name) => name.includes(word))),
  ].indexOf(true);
}

/** Returns the { routes, stops } that match `text` by number or by name, best match first. */
export function searchNetwork(network, text) {
  const typedWords = splitWords(text);
  const query = typedWords.join('');
  if (query === '') return { routes: [], stops: [] };

  const routes = network.routes.filter((route) => getRouteNumber(route).startsWith(query));
  // "11 M" is route 11M, and not the stops of route 11 that start with M.
  const queryWords = routes.length > 0 ? [query] : typedWords;
  const stops = network.stops
    .map((stop) => ({ stop, rank: rankStop(network, stop, queryWords) }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        Number(second.stop.isCampus) - Number(first.stop.isCampus) ||
        first.stop.name.localeCompare(second.stop.name)
    )
    .map(({ stop }) => stop);
  return { routes, stops };
}
