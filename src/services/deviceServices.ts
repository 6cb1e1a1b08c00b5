import { NativeDateTimePicker } from "./dateTimePicker/NativeDateTimePicker";
import { NativeMapView } from "./map/NativeMapView";
import { secureTokenStorage } from "./tokenStorage/secureTokenStorage";
import type { Services } from "./types";
import { openNativeUploadFile } from "./uploadFile/openNativeUploadFile";

/** The real services that need no credentials, and so run in Expo Go too. */
export const deviceServices = {
  tokenStorage: secureTokenStorage,
  openUploadFile: openNativeUploadFile,
  MapView: NativeMapView,
  DateTimePicker: NativeDateTimePicker,
} satisfies Partial<Services>;
