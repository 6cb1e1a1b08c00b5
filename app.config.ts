// SCAFFOLD
import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = { name: "Pjata", slug: "pjata", scheme: "pjata", platforms: ["ios", "android"] };

export default config;
