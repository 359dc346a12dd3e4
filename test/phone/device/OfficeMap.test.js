import { render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { OfficeMap } from '../../../src/device/OfficeMap';

const OFFICE = { latitude: -6.2, longitude: 106.8 };

test('pins the office', () => {
    render(<OfficeMap {...OFFICE} radiusM={100} />);
    expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(OFFICE);
});

test('draws the radius around the office', () => {
    render(<OfficeMap {...OFFICE} radiusM={100} />);
    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ center: OFFICE, radius: 100 });
});

test('draws no circle without a radius', () => {
    render(<OfficeMap {...OFFICE} radiusM={null} />);
    expect(screen.UNSAFE_queryByType(Circle)).toBeNull();
});

test("does not show the user's position", () => {
    render(<OfficeMap {...OFFICE} radiusM={100} />);
    expect(screen.UNSAFE_getByType(MapView).props.showsUserLocation).toBe(false);
});
