import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { radii } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import type { MapMarker } from "@/services/map/types";

import type { Cluster } from "./clustering";

export function buildClusterMarker(cluster: Cluster, label: string): MapMarker {
  const { coordinates, pinCount, hasOffers } = cluster;
  const size = 40 + 5 * String(pinCount).length;
  return {
    // A cluster's id changes with every response, which would mount an unchanged marker again.
    key: [coordinates.lat, coordinates.lng, pinCount, hasOffers].join(":"),
    coordinates,
    label,
    width: size,
    height: size,
    anchor: "center",
    renderContent: () => <ClusterMarker cluster={cluster} size={size} />,
  };
}

function ClusterMarker({ cluster, size }: { cluster: Cluster; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={{ width: size, height: size }}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={[styles.circle, styles.count]}>
        <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {cluster.pinCount}
        </Text>
      </View>
      {cluster.hasOffers && (
        <View style={[styles.circle, styles.offerBadge]}>
          <Text variant="badgeStrong" color="onDark" allowFontScaling={false}>
            %
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  halo: { borderRadius: radii.full, backgroundColor: colors.primary, opacity: 0.22 },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  count: { flex: 1, margin: 5, backgroundColor: colors.primary },
  offerBadge: { position: "absolute", top: 0, right: 0, width: 19, height: 19, backgroundColor: colors.discountBadge },
}));
