import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { View } from "react-native";

import { i18n } from "@/i18n";
import { resolveClockTime } from "@/utils/tiraneTime";

export function FakeDateTimePicker({ value, onChange, renderSheet }) {
  return renderSheet(<View testID="date-time-picker" value={value} onChange={onChange} />);
}

/** Confirms `clockTime` ("HH:mm") in the open picker, `dayOffset` days after the day that it shows. */
export async function pickClockTime(clockTime, dayOffset = 0) {
  const picker = await screen.findByTestId("date-time-picker");
  fireEvent(picker, "change", resolveClockTime(picker.props.value, clockTime, dayOffset));
  await userEvent.press(screen.getByRole("button", { name: i18n.t("common.done") }));
}
