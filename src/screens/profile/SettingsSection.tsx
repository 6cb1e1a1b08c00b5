import type { ReactNode } from "react";
import { View } from "react-native";

import { GroupedCard } from "@/components/ui/GroupedCard";
import { SectionHeader } from "@/components/ui/SectionHeader";

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      <GroupedCard>{children}</GroupedCard>
    </View>
  );
}
