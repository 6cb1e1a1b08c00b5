import Constants from "expo-constants";
import type { ReactNode } from "react";

import { App } from "@/App";
import { deviceServices } from "@/services/deviceServices";
import type { Services } from "@/services/types";

import { consoleCrashReporter } from "./consoleCrashReporter";
import { FakePushBanner } from "./push/FakePushBanner";
import { createFakePushService } from "./push/fakePushService";

// A phone cannot reach localhost, and the API runs on the machine that serves the bundle.
const apiUrl = `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:8000`;

const services: Services = {
  ...deviceServices,
  apiUrl,
  pushService: createFakePushService(apiUrl),
  crashReporter: consoleCrashReporter,
};

export function PhoneRoot(): ReactNode {
  return (
    <>
      <App services={services} />
      <FakePushBanner />
    </>
  );
}
