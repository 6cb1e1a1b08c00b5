import type { ComponentType } from "react";

import type { CrashReporter } from "./crashReporter/types";
import type { DateTimePickerProps } from "./dateTimePicker/types";
import type { MapViewProps } from "./map/types";
import type { PushService } from "./push/types";
import type { TokenStorage } from "./tokenStorage/types";
import type { OpenUploadFile } from "./uploadFile/types";

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  pushService: PushService;
  crashReporter: CrashReporter;
  openUploadFile: OpenUploadFile;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
