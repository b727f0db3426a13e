import { Platform, Text } from 'react-native';
import MapView, { Circle, moveMap, redrawPin } from 'react-native-maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createDevice } from '@/device/native/createDevice';
import { SchemeContext } from '@/theme/theme';

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const animateToRegion = jest.fn();
  const redraw = jest.fn();
  return {
    __esModule: true,
    default: function Map({ ref, children }) {
      useImperativeHandle(ref, () => ({ animateToRegion }));
      return children;
    },
    Circle: () => null,
    Marker: function Marker({ ref, ...marker }) {
      useImperativeHandle(ref, () => ({ redraw }));
      return createElement('Marker', marker);
    },
    redrawPin: redraw,
    moveMap: animateToRegion,
  };
});
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('@react-native-vector-icons/ionicons/static', () => ({
  Ionicons: 'Icon',
}));
jest.mock('@/device/native/crashReports', () => ({ startCrashReports() {} }));
jest.mock('@/device/native/locate', () => ({}));
jest.mock('@/device/native/notifications', () => ({
  createNotifications() {},
}));
jest.mock('@/device/native/photos', () => ({}));
jest.mock('@/device/native/platformSignIn', () => ({
  createPlatformSignIn() {},
}));
jest.mock('@/device/native/shareFile', () => ({}));
jest.mock('@/device/native/watchNetwork', () => ({}));

const area = { lat: 48, lng: 2, latSpan: 0.1, lngSpan: 0.2 };
const region = {
  latitude: 48,
  longitude: 2,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const pin = {
  id: 'c1',
  point: area,
  label: 'Renault Clio',
  view: <Text>€40</Text>,
  onPress: jest.fn(),
};
const props = {
  label: 'Cars nearby',
  area,
  pins: [pin],
  onAreaChange: jest.fn(),
  onPressPoint: jest.fn(),
};

function mapOn(platform, keys = { googleMapsKey: 'key' }) {
  Platform.OS = platform;
  return createDevice(keys).Map;
}

const native = () => screen.UNSAFE_getByType(MapView).props;

test('Android with no key mounts no map, and offers each pin as a button', () => {
  const Map = mapOn('android', {});
  render(<Map {...props} />);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Renault Clio' }));
  expect(pin.onPress).toHaveBeenCalledTimes(1);
});

test('iOS needs no key; the map follows the theme and measures in metres', () => {
  const Map = mapOn('ios', {});
  render(
    <SchemeContext value="dark">
      <Map {...props} circle={{ centre: area, radiusKm: 2.5 }} />
    </SchemeContext>,
  );
  expect(native()).toMatchObject({
    initialRegion: region,
    userInterfaceStyle: 'dark',
  });
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(2500);
});

test('the map moves once it is ready, and only when the numbers change', () => {
  const Map = mapOn('android');
  render(<Map {...props} />);
  screen.rerender(<Map {...props} area={{ ...area, lat: 50 }} />);
  expect(moveMap).not.toHaveBeenCalled();
  act(() => native().onMapReady());
  screen.rerender(<Map {...props} area={{ ...area, lat: 50 }} />);
  expect(moveMap.mock.calls).toEqual([[{ ...region, latitude: 50 }, 300]]);
});

test('on Android only a gesture is reported as a new area', () => {
  const Map = mapOn('android');
  render(<Map {...props} />);
  native().onRegionChangeComplete(region, { isGesture: false });
  expect(props.onAreaChange).not.toHaveBeenCalled();
  native().onRegionChangeComplete(region, { isGesture: true });
  expect(props.onAreaChange).toHaveBeenCalledWith(area);
});

test('on iOS a move is reported after a touch, but not when the app made it', () => {
  const Map = mapOn('ios');
  render(<Map {...props} />);
  act(() => native().onMapReady());
  native().onRegionChangeComplete(region, {});
  expect(props.onAreaChange).not.toHaveBeenCalled();
  fireEvent(screen.getByLabelText('Cars nearby'), 'touchStart');
  native().onRegionChangeComplete(region, {});
  screen.rerender(<Map {...props} area={{ ...area, lat: 50 }} />);
  native().onRegionChangeComplete({ ...region, latitude: 50 }, {});
  expect(props.onAreaChange.mock.calls).toEqual([[area]]);
});

test('pressing a pin is not also a press on the map', () => {
  const Map = mapOn('ios');
  render(<Map {...props} />);
  fireEvent.press(screen.getByLabelText('Renault Clio'));
  native().onPress({
    nativeEvent: { coordinate: region, action: 'marker-press' },
  });
  expect(pin.onPress).toHaveBeenCalledTimes(1);
  expect(props.onPressPoint).not.toHaveBeenCalled();
  native().onPress({ nativeEvent: { coordinate: region } });
  expect(props.onPressPoint).toHaveBeenCalledWith({ lat: 48, lng: 2 });
});

test('a pin is drawn again when its look changes, and only then', () => {
  const Map = mapOn('android');
  const showing = price => (
    <Map {...props} pins={[{ ...pin, view: <Text>{price}</Text> }]} />
  );
  render(showing('€40'));
  screen.rerender(showing('€40'));
  expect(redrawPin).not.toHaveBeenCalled();
  screen.rerender(showing('€50'));
  expect(redrawPin).toHaveBeenCalledTimes(1);
});
