const PICKED_ASSET = { uri: "file:///picked.heic", width: 4032, height: 3024, mimeType: "image/heic" };

/** Stands in for expo-image-picker. By default the camera is allowed, and both sources return an iPhone photo. */
export const imagePickerMock = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};

export const imageContextMock = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

/** Stands in for expo-image-manipulator. */
export const imageManipulatorMock = {
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: () => imageContextMock },
};

export function mockCameraPermission(granted) {
  imagePickerMock.getCameraPermissionsAsync.mockReset().mockResolvedValue({ granted, canAskAgain: granted });
  imagePickerMock.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted, canAskAgain: granted });
}

export function resetPhotoMock() {
  mockCameraPermission(true);
  imagePickerMock.launchCameraAsync.mockReset().mockResolvedValue({ assets: [PICKED_ASSET] });
  imagePickerMock.launchImageLibraryAsync.mockReset().mockResolvedValue({ assets: [PICKED_ASSET] });
  imageContextMock.resize.mockReset();
  imageContextMock.renderAsync.mockReset().mockResolvedValue({
    saveAsync: async ({ format }) => ({ uri: `file:///encoded.${format}` }),
    release: jest.fn(),
  });
}
