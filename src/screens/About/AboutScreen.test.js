import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/app/renderApp';
import { timetables } from '../../api/bundledNetwork.json';

function openAbout(attributions = []) {
  const responses = { '/timetables': { ...timetables, attributions } };
  return renderApp({ path: 'about', responses });
}

test('gives the version, and says that the app is unofficial', async () => {
  await openAbout();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText('An unofficial app')).toBeOnTheScreen();
});

test('opens the source of a data credit', async () => {
  const { adapters } = await openAbout([{ name: 'Open Data', url: 'https://data.test' }]);

  await pressControl('Open Data, data.test', 'link');

  expect(adapters.webView.openExternalUrl).toHaveBeenCalledWith('https://data.test');
});

test('shows a data credit without a URL as plain text', async () => {
  await openAbout([{ name: 'Open Data', url: null }]);

  expect(screen.getByText('Open Data')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});
