import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { heights, spacing } from "@/constants/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextLinkProps extends Pick<TouchableProps, "disabled" | "style" | "aria-label"> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  hasChevron?: boolean;
}

/** A text action without horizontal padding, so that it aligns with the screen margin. */
export function TextLink({ label, onPress, icon, hasChevron, style, ...props }: TextLinkProps): ReactNode {
  return (
    <Touchable
      hitSlop={{ left: spacing.sm, right: spacing.sm }}
      onPress={() => onPress()}
      style={[styles.link, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color="primary" />}
      <Text variant="label" color="primary">
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-forward" size={14} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: heights.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
