import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createCrashlyticsReporter } from "@/services/crashReporter/crashlyticsReporter";
import { deviceServices } from "@/services/deviceServices";
import { createDevicePushService } from "@/services/push/devicePushService";
import type { Services } from "@/services/types";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set");

const services: Services = {
  ...deviceServices,
  apiUrl,
  pushService: createDevicePushService(),
  crashReporter: createCrashlyticsReporter(),
};

registerRootComponent(() => createElement(App, { services }));
