import "./preview.css";

import type { ReactNode } from "react";
import { Appearance, StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import { App } from "@/App";
import { lightColors } from "@/constants/colors";
import { shadows } from "@/constants/layout";
import { i18n } from "@/i18n";
import type { Services } from "@/services/types";

import { consoleCrashReporter } from "../consoleCrashReporter";
import { apiUrl } from "./apiUrl";
import { localTokenStorage } from "./localTokenStorage";
import { createFakePushService } from "../push/fakePushService";
import { PreviewMapView } from "./map/PreviewMapView";
import { openPreviewUploadFile } from "./openPreviewUploadFile";
import { PreviewDateTimePicker } from "./PreviewDateTimePicker";
import { SideNote } from "./SideNote";
import { FakePushBanner } from "../push/FakePushBanner";

const PHONE_WIDTH = 390;
const MIN_WIDE_WINDOW_WIDTH = 720;

const services: Services = {
  apiUrl,
  tokenStorage: localTokenStorage,
  pushService: createFakePushService(apiUrl),
  crashReporter: consoleCrashReporter,
  openUploadFile: openPreviewUploadFile,
  MapView: PreviewMapView,
  DateTimePicker: PreviewDateTimePicker,
};

// BottomSheetTextInput calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
// react-native-web lacks this method, and has no native controls to theme.
Object.assign(Appearance, { setColorScheme: () => undefined });

i18n.on("languageChanged", (language) => {
  document.documentElement.lang = language;
});

export function PreviewRoot(): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <View style={styles.page}>
      <View style={[styles.phone, isWide && styles.column]}>
        <App services={services} />
        <FakePushBanner />
      </View>
      {isWide && <SideNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row", justifyContent: "center", backgroundColor: lightColors.primaryTint },
  phone: { flex: 1, overflow: "hidden" },
  column: { maxWidth: PHONE_WIDTH, boxShadow: shadows.floating },
});
