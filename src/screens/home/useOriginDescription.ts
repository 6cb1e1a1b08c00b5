import { useTranslation } from "react-i18next";

import { useReverseGeocodeQuery } from "@/hooks/geocode";
import { useLocationStore } from "@/stores/locationStore";

interface OriginDescription {
  label: string;
  radiusLabel: string;
  isLocality: boolean;
  isOutsideCoverage: boolean;
}

export function useOriginDescription(): OriginDescription {
  const { t } = useTranslation();
  const { locationSource, origin, localityName, radiusKm } = useLocationStore();
  const isLocality = locationSource === "city";
  const { data: place } = useReverseGeocodeQuery(isLocality ? null : origin);
  const isOutsideCoverage = place?.isOutsideCoverage ?? false;
  return {
    label:
      localityName ?? place?.label ?? t(isOutsideCoverage ? "location.outsideAlbania" : "location.currentLocation"),
    radiusLabel: t(isLocality ? "location.withinRadiusOfCentre" : "location.withinRadius", { radius: radiusKm }),
    isLocality,
    isOutsideCoverage,
  };
}
