import { fireEvent, screen } from "@testing-library/react-native";

type Name = string | RegExp;

// A handler's own promise is dropped, since it may be waiting for the next press.
export const press = async (label: Name) =>
  void fireEvent.press(await screen.findByLabelText(label));
export const pressText = async (text: Name) => void fireEvent.press(await screen.findByText(text));

export const type = (label: Name, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const see = async (text: Name) => expect(await screen.findByText(text)).toBeOnTheScreen();
