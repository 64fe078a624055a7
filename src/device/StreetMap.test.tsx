import { act, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { METRES_PER_DEGREE } from '../transit/geo';
import { StreetMap } from './StreetMap';

const mockFit = jest.fn();

jest.mock('./config', () => ({ hasMapsKey: true }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ ref, children }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return children;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const BOUNDS = { south: 40, west: -74, north: 41, east: -73 };
const CORNERS = [
  { latitude: 40, longitude: -74 },
  { latitude: 41, longitude: -73 },
];
const SCENE = {
  bounds: BOUNDS,
  paths: [{ points: CORNERS.map(Object.values), color: '#59635e', isDashed: true }],
  markers: [{ position: { lat: 40, lon: -74 }, radius: 6, fill: '#ffffff', ring: '#0a7a54' }],
};

const propsOf = type => screen.UNSAFE_getByType(type).props;
const becomeReady = () => act(() => propsOf(MapView).onMapReady());
const layOut = height =>
  act(() => propsOf(MapView).onLayout({ nativeEvent: { layout: { width: 390, height } } }));

function show() {
  const padding = { top: 20, right: 20, bottom: 80, left: 20 };
  const props = { scene: SCENE, focus: null, padding, isDark: false, onReady: jest.fn() };
  render(<StreetMap {...props} />);
  return props;
}

function showFitted() {
  const props = show();
  layOut(300);
  becomeReady();
  return props;
}

beforeEach(() => mockFit.mockClear());

test('a build with no Maps key has no street map to mount', () => {
  jest.isolateModules(() => {
    const key = jest.replaceProperty(jest.requireMock('./config'), 'hasMapsKey', false);
    const withoutKey = jest.requireActual('./StreetMap');
    key.restore();
    expect(withoutKey.StreetMap).toBeNull();
  });
});

test("the map is Google's, without the toolbar that hands a place to Google Maps", () => {
  show();
  expect(propsOf(MapView)).toMatchObject({ provider: 'google', toolbarEnabled: false });
});

test('the map says when it is ready', () => {
  expect(showFitted().onReady).toHaveBeenCalledTimes(1);
});

test("the scene's bounds are fitted once the map is ready and laid out", () => {
  showFitted();
  expect(mockFit.mock.calls).toEqual([[CORNERS, { animated: false }]]);
});

test('nothing is fitted while the padding leaves no room', () => {
  show();
  becomeReady();
  layOut(100);
  expect(mockFit).not.toHaveBeenCalled();
});

test.each([
  ['equal bounds leave the view alone', { ...BOUNDS }, 1],
  ['new bounds are fitted', { ...BOUNDS, north: 42 }, 2],
])('%s', (_, bounds, fits) => {
  const props = showFitted();
  screen.rerender(<StreetMap {...props} scene={{ ...SCENE, bounds }} />);
  expect(mockFit).toHaveBeenCalledTimes(fits);
});

test('the map glides to an area each time that it is put in focus', () => {
  const props = showFitted();
  mockFit.mockClear();
  screen.rerender(<StreetMap {...props} focus={{ ...BOUNDS, north: 40.5 }} />);
  screen.rerender(<StreetMap {...props} focus={{ ...BOUNDS, north: 40.5 }} />);
  const fit = [[CORNERS[0], { latitude: 40.5, longitude: -73 }], { animated: true }];
  expect(mockFit.mock.calls).toEqual([fit, fit]);
});

test('a path follows its points', () => {
  showFitted();
  expect(propsOf(Polyline).coordinates).toEqual(CORNERS);
});

test('a marker is centred on its position', () => {
  showFitted();
  expect(propsOf(Marker)).toMatchObject({ coordinate: CORNERS[0], anchor: { x: 0.5, y: 0.5 } });
});

test('on iOS, dashes are as many metres as five points cover', () => {
  showFitted();
  act(() => propsOf(MapView).onRegionChangeComplete({ latitudeDelta: 2000 / METRES_PER_DEGREE }));
  expect(propsOf(Polyline).lineDashPattern).toEqual([expect.closeTo(50), expect.closeTo(50)]);
});
