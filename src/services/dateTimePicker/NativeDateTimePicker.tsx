import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";

import { TIME_ZONE } from "@/utils/tiraneTime";

import type { DateTimePickerProps } from "./types";

// iOS takes the hour cycle from the locale, and Albanian defaults to 12 hours.
const IOS_LOCALES = { sq: "sq_AL@hours=h23", en: "en_GB" };

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === "android" ? <AndroidDialogs {...props} /> : props.renderSheet(<IosSpinner {...props} />);
}

function IosSpinner({ label, mode, value, minimumDate, language, scheme, onChange }: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      timeZoneName={TIME_ZONE}
      locale={IOS_LOCALES[language]}
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

/** Android has no combined dialog, so "datetime" opens the date dialog and then the time dialog. */
function AndroidDialogs({ isOpen, mode, value, minimumDate, onConfirm, onCancel }: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    const options = { timeZoneName: TIME_ZONE, onDismiss: onCancel, onError: onCancel };

    function openTimeDialog(date: Date): void {
      DateTimePickerAndroid.open({
        ...options,
        mode: "time",
        value: date,
        is24Hour: true,
        onValueChange: (_event, dateTime) => onConfirm(dateTime),
      });
    }

    if (mode === "time") return openTimeDialog(value);
    DateTimePickerAndroid.open({
      ...options,
      mode: "date",
      value,
      minimumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });

  useEffect(() => {
    if (isOpen) openDialogs();
  }, [isOpen]);

  return null;
}

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
