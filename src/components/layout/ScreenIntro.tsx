import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import type { IllustrationName } from "@/constants/illustrations";
import { spacing } from "@/constants/layout";

interface ScreenIntroProps {
  illustration: IllustrationName;
  title: string;
  /** The text under the title. */
  children: ReactNode;
}

export function ScreenIntro({ illustration, title, children }: ScreenIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <Illustration name={illustration} size={84} />
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.md },
});
