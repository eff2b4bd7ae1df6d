import { screen, userEvent } from "@testing-library/react-native";

export const pressButton = async (name) =>
  userEvent.press(await screen.findByRole("button", { name }));

export const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

export const pressRadio = async (name) =>
  userEvent.press(await screen.findByRole("radio", { name }));
