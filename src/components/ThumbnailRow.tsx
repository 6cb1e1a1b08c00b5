import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { spacing } from "@/constants/layout";

import { Thumbnail } from "./Thumbnail";

interface ThumbnailRowProps extends Omit<TouchableProps, "children"> {
  imageKey: string | null;
  categoryId: string | undefined;
  imageSize?: number;
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

/** The row that lists a restaurant, a menu item, a category or a notification. */
export function ThumbnailRow({
  imageKey,
  categoryId,
  imageSize = 60,
  title,
  subtitle,
  trailing,
  children,
  style,
  ...props
}: ThumbnailRowProps): ReactNode {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      <Thumbnail imageKey={imageKey} categoryId={categoryId} width={imageSize} />
      <View style={styles.details}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  details: { flex: 1 },
});
