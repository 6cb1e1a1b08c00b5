import "react-native-gesture-handler/jestSetup";

import { setUpTests } from "react-native-reanimated";

import "./FakeWebSocket";
import { resetLocationMock } from "./locationMock";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-location", () => jest.requireActual("./locationMock").locationMock);
jest.mock("expo-image-picker", () => jest.requireActual("./photoMock").imagePickerMock);
jest.mock("expo-image-manipulator", () => jest.requireActual("./photoMock").imageManipulatorMock);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  BottomSheetModal: jest.requireActual("./bottomSheetMock").BottomSheetModalMock,
}));

// Jest has no layout engine, and FlashList renders nothing until it has measured itself.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}));
// This hook sets state a frame later, outside `act`.
jest.mock("@shopify/flash-list/dist/recyclerview/hooks/useOnLoad", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/hooks/useOnLoad"),
  useOnListLoad: () => ({ isLoaded: true }),
}));

setUpTests();
beforeEach(resetLocationMock);
