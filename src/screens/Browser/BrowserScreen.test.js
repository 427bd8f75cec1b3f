import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { applyChange, pressControl, renderApp } from '../../../test/app/renderApp';
import { buildLink } from '../../../test/fixtures/content';

const LINK = buildLink();
const SECOND_PAGE = { url: 'https://fares.test/adult', canGoBack: true };

async function openBrowser() {
  const { adapters } = await renderApp({ path: 'more', responses: { '/links': [LINK] } });
  await pressControl(/^Metro/, 'link');
  return adapters;
}

function fireWebViewEvent(eventName, payload) {
  return applyChange(() => fireEvent(screen.getByTestId('web-view'), eventName, payload));
}

test('opens the link’s page', async () => {
  await openBrowser();

  expect(screen.getByTestId('web-view')).toHaveProp('url', LINK.url);
});

test('shows progress until the page has loaded', async () => {
  await openBrowser();

  await fireWebViewEvent('progress', 0.4);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

  await fireWebViewEvent('progress', 1);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('names the host of the current page', async () => {
  await openBrowser();

  await fireWebViewEvent('navigate', SECOND_PAGE);

  expect(screen.getByText('fares.test')).toBeOnTheScreen();
});

describe('going back', () => {
  test('Back closes the browser on the first page', async () => {
    await openBrowser();

    await pressControl('Back');

    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  test('Back steps through the page’s history', async () => {
    const { webView } = await openBrowser();
    await fireWebViewEvent('navigate', SECOND_PAGE);

    await pressControl('Back');

    expect(webView.goBack).toHaveBeenCalledTimes(1);
  });

  test('Android’s back button steps through the page’s history', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { webView } = await openBrowser();
    await fireWebViewEvent('navigate', SECOND_PAGE);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    const isHandled = handleBackPress();

    expect(isHandled).toBe(true);
    expect(webView.goBack).toHaveBeenCalledTimes(1);
  });

  test('Close skips the page’s history', async () => {
    await openBrowser();
    await fireWebViewEvent('navigate', SECOND_PAGE);

    await pressControl('Close');

    expect(screen.queryByTestId('web-view')).toBeNull();
  });
});

describe('a page that fails to load', () => {
  test('is announced', async () => {
    const { screenReader } = await openBrowser();

    await fireWebViewEvent('error');

    expect(screenReader.announce).toHaveBeenCalledWith('Couldn’t load this page');
  });

  test('loads again on "Try again"', async () => {
    await openBrowser();
    await fireWebViewEvent('navigate', SECOND_PAGE);
    await fireWebViewEvent('error');

    await pressControl('Try again');

    expect(screen.getByTestId('web-view')).toHaveProp('url', SECOND_PAGE.url);
  });
});

describe('leaving the app', () => {
  test('"Open in browser" opens the current page', async () => {
    const { webView } = await openBrowser();
    await fireWebViewEvent('navigate', SECOND_PAGE);

    await pressControl('Open in browser');

    expect(webView.openExternalUrl).toHaveBeenCalledWith(SECOND_PAGE.url);
  });

  test('says when no app can open the page', async () => {
    const { webView } = await openBrowser();
    webView.openExternalUrl.mockRejectedValue(new Error('No activity found'));

    await pressControl('Open in browser');

    expect(screen.getByText('No app on this phone can open that link.')).toBeOnTheScreen();
  });

  test('a telephone link opens only after confirmation', async () => {
    const { webView } = await openBrowser();
    await fireWebViewEvent('blockedUrl', 'tel:00000000');
    expect(webView.openExternalUrl).not.toHaveBeenCalled();

    await pressControl('Open');

    expect(webView.openExternalUrl).toHaveBeenCalledWith('tel:00000000');
  });

  test('a link with an unknown scheme is ignored', async () => {
    await openBrowser();

    await fireWebViewEvent('blockedUrl', 'intent://metro.test');

    expect(screen.queryByText('Open in another app?')).toBeNull();
  });
});
