import { createContext, type ReactNode, use, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "@/constants/layout";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** The views of a form's invalid fields. `FormScreen` scrolls to the topmost one. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

export interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error or hint under it. */
export function Field({ label, error, hint, style, children }: FieldProps & { children: ReactNode }): ReactNode {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [error, invalidFields]);

  useEffect(() => {
    // iOS ignores `aria-live`.
    if (error && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View role="alert" accessible aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="captionStrong" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="warning">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: "row", gap: spacing.xs },
  errorText: { flex: 1 },
});
