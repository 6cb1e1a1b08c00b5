import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ListRowProps extends Pick<TouchableProps, "disabled" | "role" | "aria-checked"> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  onPress,
  icon,
  description,
  value,
  isDestructive,
  trailing = <Icon name="chevron-forward" size={18} color="textMuted" />,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {icon && <Icon name={icon} size={22} color={isDestructive ? "danger" : "primary"} />}
      <View style={styles.labels}>
        <Text variant="input" color={isDestructive ? "danger" : "text"}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  labels: { flex: 1 },
  value: { maxWidth: "45%" },
});
