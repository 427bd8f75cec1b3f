import { fileURLToPath } from 'node:url';

export function resolveProjectPath(relativePath) {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

export const PROJECT_DIRECTORY = resolveProjectPath('.');
export const PREVIEW_DIRECTORY = resolveProjectPath('dev');
export const CAMPUS_FEED_PATH = resolveProjectPath('data/gtfs');
export const BUNDLED_NETWORK_PATH = resolveProjectPath('src/api/bundledNetwork.json');

/** The CSV file that development loads, by content resource name. */
export const CONTENT_PATHS = {
  links: resolveProjectPath('data/links.csv'),
  shuttles: resolveProjectPath('dev/content/sample-shuttles.csv'),
  alerts: resolveProjectPath('dev/content/sample-alerts.csv'),
};
