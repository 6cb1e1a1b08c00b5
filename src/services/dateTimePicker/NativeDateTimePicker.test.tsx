import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NOW } from "@/testing/factories";

import { NativeDateTimePicker } from "./NativeDateTimePicker";

const PICKED_DAY = new Date("2027-03-12T11:00:00Z");
const PICKED_TIME = new Date("2027-03-12T14:00:00Z");

function renderPicker(overrides = {}) {
  const props = {
    isOpen: true,
    label: "Starts",
    mode: "datetime",
    value: NOW,
    language: "en",
    scheme: "dark",
    onChange: jest.fn(),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    renderSheet: jest.fn((inlinePicker) => inlinePicker),
    ...overrides,
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

if (Platform.OS === "ios") {
  it("shows a spinner on Tirane time in the app's theme", () => {
    renderPicker();

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      display: "spinner",
      mode: "datetime",
      timeZoneName: "Europe/Tirane",
      themeVariant: "dark",
    });
  });

  it("reports the instant of a native change event", () => {
    const { onChange } = renderPicker();

    fireEvent(screen.getByLabelText("Starts"), "change", { nativeEvent: { timestamp: PICKED_TIME.getTime() } });

    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
  });
}

if (Platform.OS === "android") {
  const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  const getLatestDialog = () => openDialog.mock.lastCall[0];

  beforeEach(() => openDialog.mockClear());

  it("opens no dialog while closed", () => {
    renderPicker({ isOpen: false });

    expect(openDialog).not.toHaveBeenCalled();
  });

  it.each([
    ["time", { mode: "time", is24Hour: true }],
    ["datetime", { mode: "date" }],
  ])("opens a dialog on Tirane time in %s mode", (mode, expected) => {
    renderPicker({ mode });

    expect(getLatestDialog()).toMatchObject({ ...expected, value: NOW, timeZoneName: "Europe/Tirane" });
  });

  it("opens the time dialog on the picked day", () => {
    renderPicker();

    getLatestDialog().onValueChange({}, PICKED_DAY);

    expect(getLatestDialog()).toMatchObject({ mode: "time", value: PICKED_DAY, timeZoneName: "Europe/Tirane" });
  });

  it("confirms only the result of the time dialog", () => {
    const { onConfirm } = renderPicker();
    getLatestDialog().onValueChange({}, PICKED_DAY);

    getLatestDialog().onValueChange({}, PICKED_TIME);

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it("cancels when the time dialog is dismissed", () => {
    const { onCancel } = renderPicker();
    getLatestDialog().onValueChange({}, PICKED_DAY);

    getLatestDialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it("does not reopen the dialog when its value changes", () => {
    const props = renderPicker();

    screen.rerender(<NativeDateTimePicker {...props} value={PICKED_DAY} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
