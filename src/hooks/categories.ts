import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type Category, listCategories } from "@/api/categories";
import { queryScopes } from "@/api/queryClient";
import type { LocalizedText } from "@/api/types";
import { LANGUAGES } from "@/utils/localizedText";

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

/** Returns the category that a menu section is named after, so that a pizzeria's "Pasta" is not drawn as pizza. */
export function useSectionCategoryId(sectionName: LocalizedText): string | undefined {
  const isNamedAfter = ({ name }: Category): boolean =>
    LANGUAGES.some((language) => sectionName[language].toLowerCase().includes(name[language].toLowerCase()));
  return useCategoriesQuery().data?.find(isNamedAfter)?.id;
}
