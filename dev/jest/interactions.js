import { screen, userEvent } from "@testing-library/react-native";

const pressByRole = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));

export const pressButton = (name) => pressByRole("button", name);

export const pressRadio = (name) => pressByRole("radio", name);

export const pressSwitch = (name) => pressByRole("switch", name);

export const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);
