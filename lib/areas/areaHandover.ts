import { currentAccountId, onAccountChange } from "../session/sessionStore";
import { useKeptAreas } from "../spots/keptAreas";
import { addArea, dropUnkeptStreets, useAreaDownloads } from "./areaKeeping";

/**
 * What a guest has kept stays kept when they sign in. An account's streets leave with its sign-in,
 * as they tell where it forages. Returns a stop.
 */
export function handAreasOver(): () => void {
  let guestAreas = currentAccountId() ? [] : useKeptAreas.getState().areas;
  void dropUnkeptStreets();
  const stops = [
    useKeptAreas.subscribe(({ areas }) => {
      if (!currentAccountId()) guestAreas = areas;
    }),
    onAccountChange((_accountId, previous) => {
      useAreaDownloads.setState({}, true);
      if (!previous.accountId) for (const { name, tiles } of guestAreas) addArea(name, tiles);
      void dropUnkeptStreets();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
