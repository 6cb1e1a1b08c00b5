import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

/** A store that changes its stored shape overrides `version` and adds a tested `migrate`. */
export function buildPersistOptions<State>(name: string): PersistOptions<State> {
  return {
    name: `pjata.${name}`,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  };
}
