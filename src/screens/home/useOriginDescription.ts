import { useTranslation } from "react-i18next";

import { useReverseGeocodeQuery } from "@/hooks/geocode";
import { useIsLocalityOrigin, useLocationStore } from "@/stores/locationStore";

interface OriginDescription {
  label: string;
  radiusLabel: string;
  isLocality: boolean;
  isOutsideCoverage: boolean;
}

export function useOriginDescription(): OriginDescription {
  const { t } = useTranslation();
  const { origin, localityName, radiusKm } = useLocationStore();
  const isLocality = useIsLocalityOrigin();
  const { data: geocodedOrigin } = useReverseGeocodeQuery(isLocality ? null : origin);
  const isOutsideCoverage = geocodedOrigin?.isOutsideCoverage ?? false;
  return {
    label:
      localityName ??
      geocodedOrigin?.label ??
      t(isOutsideCoverage ? "location.outsideAlbania" : "location.currentLocation"),
    radiusLabel: t(isLocality ? "location.withinRadiusOfCentre" : "location.withinRadius", { radius: radiusKm }),
    isLocality,
    isOutsideCoverage,
  };
}
