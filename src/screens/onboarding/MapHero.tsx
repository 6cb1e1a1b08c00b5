import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { MapPin } from "@/components/MapPin";
import { useTheme } from "@/contexts/ThemeContext";
import { formatDiscount } from "@/utils/format";

const SIDE_STREETS = [
  "M-80 20H470M-80 70H150M240 62H470M-80 158H200M270 150H470M-80 268H110M110 280H470M-80 330H240",
  "M240 345H470M20 372H170M-80 470H240M-80 520H170M-80 570H240",
  "M-20-60V420M20 215V600M45-60V190M65 268V520M170 215V600M150-60V115M195 20V190M205 330V520",
  "M290-60V190M305 215V420M345 20V150M365 280V420M400-60V345",
].join("");
const AVENUES = "M-80 115H470M-80 420H470M110-60V600M240-60V420";
const RIVER = "M-80 222C20 190 110 206 200 202S370 186 470 204";

const PINS = [
  { illustration: "pizza", badge: formatDiscount(40), left: "11%", top: "24%" },
  { illustration: "grill", badge: formatDiscount(30), isSelected: true, left: "57%", top: "25%" },
  { illustration: "byrek", badge: formatDiscount(25), left: "15%", top: "64%" },
  { illustration: "healthy", left: "68%", top: "65%" },
] as const;

export function MapHero(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 540"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={390} height={540} fill={colors.mapLand} />
        <G transform="rotate(-12 195 270)">
          <G fill={colors.mapPark}>
            <Rect x={120} y={124} width={68} height={28} rx={6} />
            <Rect x={202} y={27} width={29} height={152} rx={6} />
            <Rect x={297} y={69} width={42} height={37} rx={6} />
            <Rect x={312} y={222} width={81} height={51} rx={8} />
            <Rect x={-13} y={275} width={27} height={49} rx={6} />
            <Rect x={249} y={352} width={49} height={59} rx={8} />
            <Rect x={249} y={430} width={220} height={170} rx={18} />
          </G>
          <Ellipse cx={340} cy={515} rx={62} ry={38} fill={colors.mapWater} />
          <G fill="none">
            <Path d={SIDE_STREETS} stroke={colors.mapRoad} strokeWidth={3.5} />
            <Path d={RIVER} stroke={colors.mapRoad} strokeWidth={34} />
            <Path d={RIVER} stroke={colors.mapPark} strokeWidth={21} />
            <Path d={RIVER} stroke={colors.mapWater} strokeWidth={8} />
            <Path d={AVENUES} stroke={colors.mapRoad} strokeWidth={9} />
          </G>
          <Circle cx={240} cy={420} r={15} fill={colors.mapPark} stroke={colors.mapRoad} strokeWidth={9} />
        </G>
        <Circle cx={195} cy={290} r={26} fill={colors.userLocationHalo} />
        <Circle cx={195} cy={290} r={8} fill={colors.userLocation} stroke={colors.onDark} strokeWidth={3} />
      </Svg>
      {PINS.map(({ left, top, ...pinProps }) => (
        <View key={pinProps.illustration} style={[styles.pin, { left, top }]}>
          <MapPin {...pinProps} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute" },
});
