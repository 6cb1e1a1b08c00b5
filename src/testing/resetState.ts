import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { useAuthStore } from "@/stores/authStore";
import { useConfirmationStore } from "@/stores/confirmationStore";
import { useLocationStore } from "@/stores/locationStore";
import { useOwnerStore } from "@/stores/ownerStore";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { useRecentSearchesStore } from "@/stores/recentSearchesStore";
import { useSearchStore } from "@/stores/searchStore";
import { useToastStore } from "@/stores/toastStore";
import { synchronizeClock } from "@/utils/clock";

import { resetApiMock } from "./apiMock";
import { NOW } from "./factories";
import { resetPhotoMock } from "./photoMock";
import { clearQueryTimers } from "./queryTimers";

const STORES = [
  useAuthStore,
  useConfirmationStore,
  useLocationStore,
  useOwnerStore,
  usePreferencesStore,
  useRecentSearchesStore,
  useSearchStore,
  useToastStore,
];

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  clearQueryTimers();
  for (const store of STORES) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  synchronizeClock(NOW);
  resetApiMock();
  resetPhotoMock();
});
