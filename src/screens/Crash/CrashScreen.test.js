import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/app/renderApp';

jest.mock('../StopDetail/StopDetailScreen', () => ({
  StopDetailScreen() {
    throw new Error('Render failure');
  },
}));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('announces a screen that fails to render', async () => {
  const { adapters } = await renderApp({ path: 'stop/hkust-north' });

  expect(adapters.screenReader.announce).toHaveBeenCalledWith('Something went wrong');
});

test('recovers to Home, also when the launch link leads to the failing screen', async () => {
  await renderApp({ path: 'stop/hkust-north' });

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Favourite stops' })).toBeOnTheScreen();
});
