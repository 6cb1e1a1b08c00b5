import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistQueryClientSave } from "@tanstack/react-query-persist-client";

import { createQueryClient } from "@/api/queryClient";
import { createPersistOptions } from "@/api/queryPersistence";

import { clearQueryTimers } from "./queryTimers";

it("cancels a throttled write of the query cache", async () => {
  jest.useFakeTimers();
  const options = { queryClient: createQueryClient(), ...createPersistOptions() };
  await persistQueryClientSave(options);
  void persistQueryClientSave(options);
  await AsyncStorage.clear();

  clearQueryTimers();
  await jest.runAllTimersAsync();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
