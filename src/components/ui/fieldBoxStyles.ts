import { heights, radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

export const useFieldBoxStyles = createStylesHook((colors) => ({
  box: {
    minHeight: heights.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
