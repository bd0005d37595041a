import { fireEvent, screen } from "@testing-library/react-native";
import { forgetLastTap } from "@/lib/feedback/doubleTap";

type Name = string | RegExp;

let lastPressMs = 0;

// A handler's own promise is dropped, since it may be waiting for the next press.
function pressAnew(element) {
  forgetLastTap();
  lastPressMs = Date.now();
  fireEvent.press(element);
}

export const press = async (label: Name) => pressAnew(await screen.findByLabelText(label));
export const pressText = async (text: Name) => pressAnew(await screen.findByText(text));

/** The second half of a double tap, however long the test took over the first. */
export function pressAgain(element) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(lastPressMs + 200);
  fireEvent.press(element);
  clock.mockRestore();
}

export const type = (label: Name, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const see = async (text: Name) => expect(await screen.findByText(text)).toBeOnTheScreen();
