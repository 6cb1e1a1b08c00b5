import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type GeocodeResult, MAX_GEOCODE_QUERY_LENGTH } from "@/api/geocode";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useLocateDevice } from "@/hooks/useLocationPermission";
import { setDeviceOrigin, setLocalityOrigin, useIsOnboarded } from "@/stores/locationStore";

import { LocalityResults } from "./LocalityResults";

export function LocalityPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");
  const isOnboarded = useIsOnboarded();

  function closePicker(): void {
    // In onboarding, the first origin makes the navigator replace this screen with Home.
    if (isOnboarded) navigation.goBack();
  }

  const { locateDevice, isLocating } = useLocateDevice((coordinates) => {
    setDeviceOrigin(coordinates);
    closePicker();
  });

  function selectLocality({ label, lat, lng }: Pick<GeocodeResult, "label" | "lat" | "lng">): void {
    setLocalityOrigin(label, { lat, lng });
    closePicker();
  }

  function clearSearch(): void {
    setSearchText("");
  }

  return (
    <Screen>
      <ScreenHeader title={t("location.chooseCity")} />
      <TextField
        aria-label={t("location.picker.search")}
        placeholder={t("location.picker.search")}
        icon="search-outline"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_GEOCODE_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        textContentType="addressCity"
        trailing={
          searchText !== "" && (
            <IconButton
              icon="close-circle"
              label={t("location.picker.clear")}
              variant="plain"
              color="textMuted"
              onPress={clearSearch}
              style={styles.clearButton}
            />
          )
        }
        style={styles.field}
      />
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
        <View style={{ paddingBottom: insets.bottom + spacing.lg }}>
          {searchText === "" && (
            <View style={styles.introduction}>
              <Button
                label={t("location.useMyLocation")}
                icon="navigate"
                variant="secondary"
                isLoading={isLocating}
                onPress={locateDevice}
              />
              <Text color="textMuted">{t("location.picker.message")}</Text>
            </View>
          )}
          <LocalityResults searchText={searchText} onSelect={selectLocality} onClear={clearSearch} />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
  clearButton: { marginRight: -spacing.md },
  introduction: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
