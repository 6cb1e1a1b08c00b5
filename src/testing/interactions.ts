import { fireEvent, screen, userEvent } from "@testing-library/react-native";

export async function pressControl(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of an input in one change. */
export async function fillInput(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, "focus");
  fireEvent.changeText(input, text);
}
