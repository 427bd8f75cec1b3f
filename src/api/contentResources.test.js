import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { advanceSeconds, applyChange, pressControl, renderApp } from '../../test/app/renderApp';
import { buildLink, buildShuttle } from '../../test/fixtures/content';

const RESPONSES = { '/shuttles': [buildShuttle()], '/links': [buildLink()] };
const CHANGED_SHUTTLES = [buildShuttle({ departures: ['10:20'] })];

function openShuttles(options) {
  return renderApp({ path: 'shuttles', responses: RESPONSES, ...options });
}

function getNextDeparture() {
  return screen.getByLabelText(/next departure/);
}

test.each([
  ['Shuttles', '10:15'],
  ['More', 'Metro'],
])('%s works offline although it was never opened online', async (tabName, expectedText) => {
  const { adapters } = await renderApp({ responses: RESPONSES });
  screen.unmount();
  adapters.connectivity.setValue(false);
  await renderApp({ adapters });

  await pressControl(tabName, 'tab');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /^Offline/ })).toBeOnTheScreen();
});

describe('a first launch', () => {
  test('shows a skeleton until the response arrives', async () => {
    await openShuttles({ failure: 'timeout' });

    expect(screen.getByRole('progressbar', { name: 'Loading timetables' })).toBeOnTheScreen();
  });

  test('offline says so, not that nothing is published', async () => {
    await openShuttles({ isOnline: false });

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.queryByText('No timetable published yet')).toBeNull();
  });

  test('offline downloads as soon as the phone connects', async () => {
    const { adapters } = await openShuttles({ isOnline: false });

    await applyChange(() => adapters.connectivity.setValue(true));

    expect(getNextDeparture()).toHaveTextContent(/10:15/);
  });

  test.each(['serverError', 'loginPage'])('announces the failure "%s"', async (failure) => {
    const { adapters } = await openShuttles({ failure });

    expect(adapters.screenReader.announce).toHaveBeenCalledWith('Couldn’t update timetables');
  });

  test('retries at once on "Try again"', async () => {
    const { server } = await openShuttles({ failure: 'serverError' });
    server.failure = null;

    await pressControl('Try again');

    expect(getNextDeparture()).toHaveTextContent(/10:15/);
  });
});

test('a failed update keeps the stored timetable, under a banner', async () => {
  await openShuttles({ failure: 'loginPage', storedValues: { shuttles: [buildShuttle()] } });

  expect(getNextDeparture()).toHaveTextContent(/10:15/);
  expect(screen.getByRole('alert', { name: /^Couldn’t update timetables/ })).toBeOnTheScreen();
});

describe('a published change', () => {
  test('shows when the rider next opens the tab', async () => {
    const { server } = await openShuttles();
    await pressControl('More', 'tab');
    server.responses['/shuttles'] = CHANGED_SHUTTLES;

    await pressControl('Shuttles', 'tab');

    expect(getNextDeparture()).toHaveTextContent(/10:20/);
  });

  test('shows on pull to refresh', async () => {
    const { server } = await openShuttles();
    server.responses['/shuttles'] = CHANGED_SHUTTLES;

    await applyChange(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(getNextDeparture()).toHaveTextContent(/10:20/);
  });
});

test('polls alerts once a minute, however many screens show them', async () => {
  const { server } = await renderApp();
  await pressControl('Shuttles', 'tab');

  await advanceSeconds(60);

  expect(server.countRequests('/alerts')).toBe(2);
});
