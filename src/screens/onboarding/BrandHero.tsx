import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandGradient } from "@/components/ui/BrandGradient";
import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";

import { Logo } from "./Logo";

const CANVAS = { width: 390, height: 544 };

const ILLUSTRATIONS = [
  { name: "pizza", left: 22, top: 72, size: 92, rotate: "-12deg" },
  { name: "byrek", left: 164, top: 62, size: 66, rotate: "0deg" },
  { name: "healthy", left: 284, top: 68, size: 84, rotate: "10deg" },
  { name: "seafood", left: -4, top: 230, size: 80, rotate: "-8deg" },
  { name: "fastFood", left: 316, top: 220, size: 84, rotate: "-8deg" },
  { name: "traditional", left: 34, top: 372, size: 90, rotate: "-6deg" },
  { name: "dessert", left: 162, top: 408, size: 74, rotate: "0deg" },
  { name: "pasta", left: 274, top: 368, size: 92, rotate: "6deg" },
] as const;

export function BrandHero(): ReactNode {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  return (
    <BrandGradient
      style={styles.hero}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height))
      }
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {ILLUSTRATIONS.map(({ name, left, top, size, rotate }) => (
          <View key={name} style={[styles.dish, { left, top, transform: [{ rotate }] }]}>
            <Illustration name={name} size={size} />
          </View>
        ))}
        <Logo size={92} />
        <Text variant="display" color="onDark" allowFontScaling={false} style={styles.name}>
          {t("onboarding.appName")}
        </Text>
      </View>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, alignItems: "center", justifyContent: "center" },
  canvas: { ...CANVAS, position: "absolute", alignItems: "center", justifyContent: "center" },
  dish: { position: "absolute" },
  name: { fontSize: 46, lineHeight: 62 },
});
