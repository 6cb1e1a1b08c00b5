import type { ColorName } from "./colors";
import type { IllustrationName } from "./illustrations";

interface CategoryStyle {
  illustration: IllustrationName;
  tint: ColorName;
}

const STYLE_BY_SLUG: Record<string, CategoryStyle> = {
  pizza: { illustration: "pizza", tint: "orangeTint" },
  traditional: { illustration: "traditional", tint: "yellowTint" },
  grill: { illustration: "grill", tint: "pinkTint" },
  seafood: { illustration: "seafood", tint: "blueTint" },
  byrek: { illustration: "byrek", tint: "yellowTint" },
  "fast-food": { illustration: "fastFood", tint: "orangeTint" },
  pasta: { illustration: "pasta", tint: "yellowTint" },
  healthy: { illustration: "healthy", tint: "greenTint" },
  asian: { illustration: "asian", tint: "blueTint" },
  breakfast: { illustration: "breakfast", tint: "orangeTint" },
  dessert: { illustration: "dessert", tint: "pinkTint" },
  cafe: { illustration: "cafe", tint: "greenTint" },
};

// Serves a category that is still loading, or that the server added after this build.
const DEFAULT_STYLE: CategoryStyle = { illustration: "plate", tint: "greenTint" };

export function getCategoryStyle(slug = ""): CategoryStyle {
  return STYLE_BY_SLUG[slug] ?? DEFAULT_STYLE;
}
