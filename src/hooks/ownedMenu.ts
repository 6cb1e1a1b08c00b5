import { type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getOwnedMenu, type OwnedMenu } from "@/api/ownedMenu";
import { queryScopes } from "@/api/queryClient";

export function buildOwnedMenuKey(restaurantId: string): QueryKey {
  return [...queryScopes.owner, "menu", restaurantId];
}

export function useOwnedMenuQuery(restaurantId: string): UseQueryResult<OwnedMenu> {
  return useQuery({ queryKey: buildOwnedMenuKey(restaurantId), queryFn: () => getOwnedMenu(restaurantId) });
}
