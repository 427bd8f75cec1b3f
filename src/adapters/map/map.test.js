import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, Text } from 'react-native';
import NativeMapView, {
  Marker as NativeMarker,
  Polyline as NativePolyline,
} from 'react-native-maps';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { map } from '.';
import { DARK_THEME, LIGHT_THEME } from '../../styles/themes';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const { MapView, Marker, Polyline } = map;
const REGION = { latitude: 22.33, longitude: 114.26, latitudeDelta: 0.01, longitudeDelta: 0.01 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SIZE = { width: 44, height: 44 };

function TestMap({ theme = LIGHT_THEME, markerText = '8 s', onMarkerPress, ...mapProps }) {
  return (
    <ThemeProvider theme={theme}>
      <SafeAreaInsetsContext value={INSETS}>
        <MapView
          region={REGION}
          padding={{ top: 170, bottom: 48 }}
          isAnimated
          isScreenFocused
          {...mapProps}>
          <Polyline shape={[[22.3, 114.2]]} color="#0B7A4B" width={5} />
          <Marker
            position={{ lat: 22.3, lon: 114.2 }}
            size={SIZE}
            label="Route 11"
            onPress={onMarkerPress}>
            <Text>{markerText}</Text>
          </Marker>
        </MapView>
      </SafeAreaInsetsContext>
    </ThemeProvider>
  );
}

function getHostMap() {
  return screen.getByTestId('map');
}

function runTimers() {
  act(() => jest.runOnlyPendingTimers());
}

function renderReadyMap(props) {
  render(<TestMap {...props} />);
  fireEvent(getHostMap(), 'mapReady');
  runTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  // These send commands to native views, which Jest does not have.
  jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockImplementation().mockClear();
  jest.spyOn(NativeMarker.prototype, 'redraw').mockImplementation();
});

test('needs a Google Maps key only on Android', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;

  expect(map.isAvailable()).toBe(Platform.OS === 'ios');
});

test('is available with a Google Maps key', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = true;

  expect(map.isAvailable()).toBe(true);
});

test('mutes the base map', () => {
  renderReadyMap({ theme: DARK_THEME });

  expect(getHostMap().props).toMatchObject(
    Platform.select({
      ios: { mapType: 'mutedStandard', showsPointsOfInterests: false },
      android: { customMapStyleString: expect.stringContaining(DARK_THEME.colors.mapLand) },
    })
  );
});

test('keeps north up', () => {
  renderReadyMap();

  expect(getHostMap().props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
});

test('sets no padding before the map is ready', () => {
  render(<TestMap />);

  expect(getHostMap().props.mapPadding).toBeUndefined();
});

test('leaves the safe area out of the padding on iOS, which adds it', () => {
  const top = Platform.select({ ios: 123, android: 170 });

  renderReadyMap();

  expect(getHostMap()).toHaveProp('mapPadding', { top, bottom: 48, left: 0, right: 0 });
});

test('unmounts a map whose screen is covered before it is ready', () => {
  render(<TestMap />);

  screen.rerender(<TestMap isScreenFocused={false} />);

  expect(screen.queryByTestId('map')).toBeNull();
});

test('keeps a ready map while its screen is covered', () => {
  renderReadyMap();

  screen.rerender(<TestMap isScreenFocused={false} />);

  expect(getHostMap()).toBeOnTheScreen();
});

test('mounts a new dark map when the theme changes', () => {
  renderReadyMap();
  const lightMap = screen.UNSAFE_getByType(NativeMapView).instance;

  screen.rerender(<TestMap theme={DARK_THEME} />);

  expect(getHostMap()).toHaveProp('userInterfaceStyle', 'dark');
  expect(screen.UNSAFE_getByType(NativeMapView).instance).not.toBe(lightMap);
});

test.each([
  [true, 300],
  [false, 0],
])('with isAnimated %s, moves to a new region in %i ms', (isAnimated, expectedDurationMs) => {
  const region = { ...REGION, latitude: 22.38 };
  renderReadyMap({ isAnimated });

  screen.rerender(<TestMap region={region} isAnimated={isAnimated} />);
  runTimers();

  expect(NativeMapView.prototype.animateToRegion).toHaveBeenLastCalledWith(
    region,
    expectedDurationMs
  );
});

test('leaves the camera where the rider moved it when only a marker changes', () => {
  renderReadyMap();

  screen.rerender(<TestMap markerText="9 s" />);
  runTimers();

  expect(NativeMapView.prototype.animateToRegion).toHaveBeenCalledTimes(1);
});

test('draws a line through the points of a shape', () => {
  renderReadyMap();

  expect(screen.UNSAFE_getByType(NativePolyline).props).toMatchObject({
    coordinates: [{ latitude: 22.3, longitude: 114.2 }],
    strokeColor: '#0B7A4B',
    strokeWidth: 5,
  });
});

test('centres a labelled marker on its position', () => {
  renderReadyMap();

  expect(screen.getByLabelText('Route 11').props).toMatchObject({
    coordinate: { latitude: 22.3, longitude: 114.2 },
    anchor: { x: 0.5, y: 0.5 },
    title: 'Route 11',
  });
});

test('gives a marker a box of fixed size that Android cannot flatten', () => {
  renderReadyMap();

  const box = screen.getByLabelText('Route 11').props.children;
  expect(box.props).toMatchObject({ collapsable: false, style: expect.arrayContaining([SIZE]) });
});

test('stops tracking view changes after the first paint', () => {
  renderReadyMap();

  expect(screen.getByLabelText('Route 11')).toHaveProp('tracksViewChanges', false);
});

test('redraws a changed marker once, on Android only', () => {
  renderReadyMap();
  NativeMarker.prototype.redraw.mockClear();

  screen.rerender(<TestMap markerText="9 s" />);

  expect(NativeMarker.prototype.redraw).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 })
  );
});

test('reports a press on a marker', () => {
  const onMarkerPress = jest.fn();
  renderReadyMap({ onMarkerPress });

  fireEvent.press(screen.getByLabelText('Route 11'));

  expect(onMarkerPress).toHaveBeenCalledTimes(1);
});
