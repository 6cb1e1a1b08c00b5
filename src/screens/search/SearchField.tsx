import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { heights, spacing } from "@/constants/layout";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { hasActiveFilters, useSearchStore } from "@/stores/searchStore";

interface SearchFieldProps {
  inputRef: RefObject<TextInput | null>;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onOpenFilters: () => void;
}

export function SearchField({ inputRef, onChangeText, onSubmit, onOpenFilters }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { text, target, filters } = useSearchStore();
  const placeholder = t(`search.placeholder.${target}`);

  function clearText(): void {
    onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <View style={styles.row}>
      <TextField
        ref={inputRef}
        aria-label={placeholder}
        placeholder={placeholder}
        icon="search-outline"
        value={text}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.field}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        trailing={
          text !== "" && (
            <IconButton
              icon="close-circle"
              variant="plain"
              color="textMuted"
              label={t("search.clearText")}
              style={styles.clearButton}
              onPress={clearText}
            />
          )
        }
      />
      <IconButton
        icon="options-outline"
        variant="secondary"
        size={heights.control}
        label={t("search.filters.title")}
        hasDot={hasActiveFilters(filters)}
        onPress={onOpenFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  field: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
});
