import { registerRootComponent } from "expo";
import { Platform } from "react-native";

/* eslint-disable @typescript-eslint/no-require-imports -- Each root imports libraries that crash on the other platform. */
registerRootComponent(
  Platform.OS === "web" ? require("./preview/PreviewRoot").PreviewRoot : require("./PhoneRoot").PhoneRoot,
);
