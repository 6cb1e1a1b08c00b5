import { useTranslation } from "react-i18next";

import type { Pin } from "@/api/mapPins";
import { buildPinMarker } from "@/components/MapPin";
import { getCategoryStyle } from "@/constants/categories";
import { useCategoriesQuery } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import type { MapMarker, MapViewport } from "@/services/map/types";
import { joinDetails } from "@/utils/format";

import { type Cluster, type ClusterIndex, getExpansionZoom, listClusterPins, listVisibleItems } from "./clustering";
import { buildClusterMarker } from "./ClusterMarker";
import { formatPinBadge } from "./pinBadge";

const Z_INDEX = { pin: 1, cluster: 2, pinWithOffer: 3, selectedPin: 4 };

interface MapMarkersOptions {
  index: ClusterIndex;
  viewport: MapViewport | null;
  /** Has its own marker, also while it is part of a cluster. */
  selectedPin: Pin | undefined;
  onPinPress: (pin: Pin) => void;
  onClusterPress: (cluster: Cluster) => void;
}

export function useMapMarkers({
  index,
  viewport,
  selectedPin,
  onPinPress,
  onClusterPress,
}: MapMarkersOptions): MapMarker[] {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { data: categories } = useCategoriesQuery();
  if (!viewport) return [];

  function convertPin(pin: Pin): MapMarker {
    const badge = formatPinBadge(pin, language);
    const category = categories?.find(({ id }) => id === pin.categoryId);
    const marker = buildPinMarker({
      id: pin.id,
      coordinates: pin,
      label: joinDetails(pin.name, badge),
      illustration: getCategoryStyle(category?.slug).illustration,
      badge,
      isSelected: pin === selectedPin,
    });
    return { ...marker, zIndex: badge ? Z_INDEX.pinWithOffer : Z_INDEX.pin, onPress: () => onPinPress(pin) };
  }

  function convertCluster(cluster: Cluster): MapMarker {
    const count = cluster.pinCount;
    const label = joinDetails(t("map.restaurantCount", { count }), cluster.hasOffers && t("map.withOffers"));
    return { ...buildClusterMarker(cluster, label), zIndex: Z_INDEX.cluster, onPress: () => onClusterPress(cluster) };
  }

  function isCoveredBySelectedPin(cluster: Cluster): boolean {
    return (
      getExpansionZoom(index, cluster) === null && listClusterPins(index, cluster).some((pin) => pin === selectedPin)
    );
  }

  const { pins, clusters } = listVisibleItems(index, viewport);
  return [
    ...clusters.filter((cluster) => !isCoveredBySelectedPin(cluster)).map(convertCluster),
    ...pins.filter((pin) => pin.id !== selectedPin?.id).map(convertPin),
    ...(selectedPin ? [{ ...convertPin(selectedPin), zIndex: Z_INDEX.selectedPin }] : []),
  ];
}
