import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/layout";

import { apiUrl } from "./apiUrl";

const POLL_INTERVAL_MS = 2000;

async function fetchLatestCode(): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/emails`);
  const emails: { text: string }[] = await response.json();
  return emails[0]?.text.match(/\d{6}/)?.[0] ?? "None sent yet";
}

export function SideNote(): ReactNode {
  const [codeText, setCodeText] = useState("…");

  useEffect(() => {
    const timer = setInterval(
      () => fetchLatestCode().then(setCodeText, () => setCodeText("API unreachable")),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="complementary" style={styles.note}>
      <Text variant="title">Pjata preview</Text>
      <Text color="textMuted">
        The phone app in a browser, with stand-ins for the map, the time picker and push. Run{" "}
        <Text variant="bodyStrong">npm run seed</Text> for sample restaurants in Tirana.
      </Text>
      <Text variant="section">Latest sign-in code</Text>
      <Text variant="title" color="primary" selectable>
        {codeText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { width: 320, justifyContent: "center", gap: spacing.md, padding: spacing.xxl },
});
