import { memo, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, useWindowDimensions, View } from "react-native";

import { CheckboxIcon } from "@/components/ui/CheckboxIcon";
import { Field } from "@/components/ui/Field";
import { InlineInput } from "@/components/ui/InlineInput";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { heights, spacing } from "@/constants/layout";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { MAX_FONT_SCALE, typography } from "@/constants/typography";
import { createStylesHook } from "@/contexts/ThemeContext";
import { getFieldErrorMessage } from "@/i18n/errorMessages";
import { hasText } from "@/utils/localizedText";
import type { FieldError } from "@/validation/listFieldErrors";

import type { ReviewRow, ReviewRowChanges } from "./reviewRows";

const PRICE_INPUT_WIDTH = 92;

interface ReviewRowViewProps {
  row: ReviewRow;
  nameErrorCode?: FieldError["code"];
  priceErrorCode?: FieldError["code"];
  onChange: (itemId: string, changes: ReviewRowChanges) => void;
}

/** Memoized, so that a keystroke in a long menu re-renders one row. */
export const ReviewRowView = memo(function ReviewRowView({
  row: { item, name, priceLek, isSelected },
  nameErrorCode,
  priceErrorCode,
  onChange,
}: ReviewRowViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const priceInputRef = useRef<TextInput>(null);

  function getErrorText(): string | undefined {
    if (nameErrorCode === "too_long") return t("form.tooLong", { limit: MAX_NAME_LENGTH });
    if (nameErrorCode) return t("scan.review.nameMissing");
    if (priceErrorCode === "required") return t("scan.review.priceMissing");
    return priceErrorCode && getFieldErrorMessage(priceErrorCode);
  }

  function getHintText(): string | undefined {
    if (item.isDuplicate && name === item.name) return t("scan.review.duplicate");
    return hasText(priceLek) ? undefined : t("scan.review.priceMissing");
  }

  const error = getErrorText();
  const hint = error ? undefined : getHintText();

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t("scan.review.keep", { name })}
        style={styles.checkbox}
        onPress={() => onChange(item.id, { isSelected: !isSelected })}
      >
        <CheckboxIcon isChecked={isSelected} />
      </Touchable>
      <Field error={error} style={styles.field}>
        <View style={styles.inputs}>
          <InlineInput
            multiline
            scrollEnabled={false}
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            aria-label={t("scan.review.name", { name: item.name })}
            value={name}
            isInvalid={Boolean(nameErrorCode)}
            style={styles.nameInput}
            onChangeText={(text) => onChange(item.id, { name: text })}
            onSubmitEditing={() => priceInputRef.current?.focus()}
          />
          <View style={[styles.price, { width: PRICE_INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}>
            <InlineInput
              ref={priceInputRef}
              inputMode="numeric"
              returnKeyType="done"
              aria-label={t("scan.review.price", { name: item.name })}
              value={priceLek}
              isInvalid={Boolean(priceErrorCode)}
              style={styles.priceInput}
              onChangeText={(text) => onChange(item.id, { priceLek: text })}
            />
            <Text aria-hidden color="textMuted" style={styles.currency}>
              {t("scan.review.currency")}
            </Text>
          </View>
        </View>
        <View style={!error && styles.notes}>
          {hasText(item.description) && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {item.description}
            </Text>
          )}
          {hint ? (
            <Text variant="caption" color="warning">
              {hint}
            </Text>
          ) : null}
        </View>
      </Field>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", gap: spacing.sm, paddingVertical: spacing.sm },
  // The negative margins align the glyph with the screen margin, and the name with its hint.
  checkbox: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginLeft: -spacing.md,
  },
  field: { flex: 1, gap: spacing.xxs },
  inputs: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xs, marginLeft: -spacing.sm },
  nameInput: {
    flex: 1,
    paddingHorizontal: spacing.sm - 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
    ...typography.bodyStrong,
  },
  // Overlaps the padding of the name input.
  notes: { marginTop: -6, marginBottom: spacing.xs },
  price: { justifyContent: "center" },
  priceInput: { paddingRight: spacing.xl, fontFamily: typography.heading.fontFamily },
  currency: { position: "absolute", right: spacing.md, pointerEvents: "none" },
}));
