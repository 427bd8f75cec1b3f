import { screen } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';

import { applyChange, pressControl, renderApp } from '../../test/app/renderApp';

function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return applyChange(() => listener({ url: `yaulok://${path}` }));
}

function getHomeHeading() {
  return screen.getByRole('heading', { name: 'Favourite stops' });
}

describe('a link', () => {
  test.each(['stop/hkust-north', 'route/11M'])('to %s has Home to go back to', async (path) => {
    await renderApp({ path });

    await pressControl('Back');

    expect(getHomeHeading()).toBeOnTheScreen();
  });

  test('opens its stop while the app is running', async () => {
    await renderApp({ path: 'shuttles' });

    await openLink('stop/hkust-south');

    expect(screen.getByRole('heading', { name: 'HKUST (South)' })).toBeOnTheScreen();
  });

  test('replaces the route on screen', async () => {
    await renderApp({ path: 'route/11?directionId=11_1' });

    await openLink('route/11M');

    expect(screen.getByRole('heading', { name: /^Route 11-M/ })).toBeOnTheScreen();
  });

  test.each(['unknown', 'stop', 'stop/%E0%A4%A'])('to "%s" opens Home', async (path) => {
    await renderApp({ path });

    expect(getHomeHeading()).toBeOnTheScreen();
  });
});

test.each(['settings', 'shuttles'])(
  'the system back button leads from %s to Home',
  async (path) => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ path });
    const [, pressBack] = addEventListener.mock.lastCall;

    await applyChange(pressBack);

    expect(getHomeHeading()).toBeOnTheScreen();
  }
);

test('the tab bar has the role that the screen reader of its platform knows', async () => {
  await renderApp();

  const { role, accessibilityRole } = screen.getByTestId('tab-bar').props;

  expect(role ?? accessibilityRole).toBe(Platform.select({ ios: 'tabbar', android: 'tablist' }));
});
