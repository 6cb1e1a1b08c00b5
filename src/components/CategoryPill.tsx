import type { ReactNode } from "react";

import type { Category } from "@/api/categories";
import { Chip, type ChipProps } from "@/components/ui/Chip";
import { Illustration } from "@/components/ui/Illustration";
import { getCategoryStyle } from "@/constants/categories";
import { useFormatters } from "@/hooks/useFormatters";

interface CategoryPillProps extends Omit<ChipProps, "label" | "leading" | "background"> {
  category: Category;
}

export function CategoryPill({ category, ...chipProps }: CategoryPillProps): ReactNode {
  const { localizeText } = useFormatters();
  const { illustration, tint } = getCategoryStyle(category.slug);
  return (
    <Chip
      label={localizeText(category.name)}
      background={tint}
      leading={<Illustration name={illustration} size={24} />}
      {...chipProps}
    />
  );
}
