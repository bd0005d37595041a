import {
  StackActions,
  type CommonActions,
  type NavigationAction,
  type NavigationState,
  type Router,
} from "@react-navigation/native";
import { shallow } from "zustand/shallow";
import { openOverlays, type OverlayAction, type OverlayEntry } from "./overlays";

type KnownAction = CommonActions.Action | OverlayAction;

function withOverlays<State extends NavigationState>(state: State, keys: string[]): State {
  const screens = state.routes.map(({ key }) => ({ type: "route", key }));
  const overlays = keys.map((key): OverlayEntry => ({ type: "overlay", key }));
  return { ...state, history: [...screens, ...overlays] };
}

/**
 * The tabs are returned to and never opened twice. A second spot opens over the first, where a
 * plain stack would swap it in under whatever has been typed.
 */
function stackActionFor(state: NavigationState, action: KnownAction): NavigationAction {
  if (action.type !== "NAVIGATE") return action;
  const { name, params } = action.payload;
  if (name === state.routes[0].name) return { ...action, payload: { name, params, pop: true } };
  const top = state.routes[state.index];
  return name === top.name && !shallow(params, top.params)
    ? StackActions.push(name, params)
    : action;
}

export function stackRouter<State extends NavigationState, Action extends NavigationAction>(
  plain: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, anyAction, options) {
      const action = anyAction as KnownAction;
      const overlays = openOverlays(state);
      if (action.type === "SET_OVERLAYS") return withOverlays(state, action.payload.keys);
      if (action.type === "GO_BACK" && overlays.length > 0)
        return withOverlays(state, overlays.slice(0, -1));
      const next = plain.getStateForAction(state, stackActionFor(state, action) as Action, options);
      return next?.stale === false ? withOverlays(next, openOverlays(next)) : next;
    },
  };
}

/** Back reaches the tabs first, which pass it on while it has an overlay to close. */
export function tabRouter<State extends NavigationState, Action extends NavigationAction>(
  plain: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      action.type === "GO_BACK" && openOverlays().length > 0
        ? null
        : plain.getStateForAction(state, action, options),
  };
}
