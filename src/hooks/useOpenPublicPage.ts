import { Linking } from "react-native";

import { httpClient } from "@/api/client";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { showErrorToast } from "@/stores/toastStore";

/** Returns a function that opens one of the server's public pages in the browser, in the app's language. */
export function useOpenPublicPage(): (page: "privacy" | "terms" | "contact") => void {
  const language = usePreferencesStore((state) => state.language);
  return (page) => {
    Linking.openURL(httpClient.getUri({ url: `/${page}`, params: { lang: language } })).catch(showErrorToast);
  };
}
