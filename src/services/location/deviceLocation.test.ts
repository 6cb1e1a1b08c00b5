import { locationMock, mockDevicePosition, mockLocationPermission } from "@/testing/locationMock";

import { readPosition, requestPosition } from "./deviceLocation";

const DURRES = { lat: 41.3231, lng: 19.4414 };

afterEach(() => jest.useRealTimers());

describe.each([
  ["requestPosition", requestPosition, true],
  ["readPosition", readPosition, false],
])("%s", (_name, getPosition, mayShowDialogs) => {
  it("returns the phone's coordinates", async () => {
    mockDevicePosition(DURRES);

    expect(await getPosition()).toEqual({ status: "found", coordinates: DURRES });
  });

  it("reports a refused permission without reading the position", async () => {
    mockLocationPermission(false);

    expect(await getPosition()).toEqual({ status: "denied" });
    expect(locationMock.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it("reports disabled location services as unavailable", async () => {
    locationMock.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

    expect(await getPosition()).toEqual({ status: "unavailable" });
  });

  it.each([
    ["found", { coords: { latitude: DURRES.lat, longitude: DURRES.lng } }],
    ["unavailable", null],
  ])("has status=%s after the timeout when the last known position is %j", async (status, lastPosition) => {
    jest.useFakeTimers();
    locationMock.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    locationMock.getLastKnownPositionAsync.mockResolvedValue(lastPosition);

    const result = getPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toMatchObject({ status });
  });

  it(`${mayShowDialogs ? "allows" : "suppresses"} the permission prompt and Android's settings dialog`, async () => {
    await getPosition();

    expect(locationMock.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(Number(mayShowDialogs));
    expect(locationMock.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: mayShowDialogs }),
    );
  });
});
