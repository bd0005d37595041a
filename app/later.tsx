import * as screens from "./laterScreens";

type Screens = typeof screens;

/** A phone has every screen from the start. */
export function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  return screens[name];
}

export function useLaterParts(): boolean {
  return true;
}
