import { darkColors, lightColors, type Scheme } from "./colors";

const light = {
  land: "#F1EDE4",
  water: "#B9D9E8",
  park: "#D2E7C4",
  grass: "#DFEBD0",
  orchard: "#DBE8C0",
  wood: "#C6DFB7",
  building: "#E6E0D3",
  border: "#C9BFAC",
  rail: "#CFC8BA",
  contour: "#A68B62",
  trail: "#8A5A32",
  street: "#FFFFFF",
  streetEdge: "#E2DBCC",
  mainRoad: "#FEF4D6",
  mainRoadEdge: "#EBDBAB",
  motorway: "#FBE5B0",
  streetName: "#75694F",
  parkName: "#47703D",
  waterName: "#3F6F8A",
  placeName: "#4A4538",
  nameHalo: `${lightColors.surface}B3`,
  route: lightColors.action,
  routeCasing: lightColors.surface,
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: "#141A19",
  water: "#14303F",
  park: "#182F21",
  grass: "#17271D",
  orchard: "#222F1A",
  wood: "#163321",
  building: "#1F2625",
  border: "#4A5755",
  rail: "#3C4644",
  contour: "#7D7358",
  trail: "#C9A273",
  street: "#36403E",
  streetEdge: "#101514",
  mainRoad: "#4D4A3A",
  mainRoadEdge: "#1A1913",
  motorway: "#63583A",
  streetName: "#CFCABB",
  parkName: "#9CCB93",
  waterName: "#8FC0DB",
  placeName: "#E6E2D6",
  nameHalo: `${darkColors.page}CC`,
  route: darkColors.action,
  routeCasing: darkColors.page,
};

export const MAP_COLORS: Record<Scheme, MapColors> = { light, dark };
