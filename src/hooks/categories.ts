import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type Category, listCategories } from "@/api/categories";
import { queryScopes } from "@/api/queryClient";

const STALE_TIME_MS = 60 * 60_000;

export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: [...queryScopes.reference, "categories"],
    queryFn: listCategories,
    staleTime: STALE_TIME_MS,
  });
}

export function useCategory(categoryId: string | undefined): Category | undefined {
  return useCategoriesQuery().data?.find((category) => category.id === categoryId);
}
