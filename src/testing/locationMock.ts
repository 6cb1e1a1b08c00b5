import { TIRANA } from "@/constants/geography";

/** Stands in for expo-location. By default the permission is granted and the phone is in central Tirana. */
export const locationMock = {
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
};

export function mockLocationPermission(granted) {
  locationMock.getForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted });
  locationMock.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted });
}

export function mockDevicePosition({ lat, lng }) {
  locationMock.getCurrentPositionAsync.mockReset().mockResolvedValue({ coords: { latitude: lat, longitude: lng } });
}

export function resetLocationMock() {
  mockLocationPermission(true);
  mockDevicePosition(TIRANA.coordinates);
  locationMock.getLastKnownPositionAsync.mockReset().mockResolvedValue(null);
}
