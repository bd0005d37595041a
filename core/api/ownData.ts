import { userSchema } from "./account";
import type { Endpoints } from "./endpoint";

export const ownDataApi = {
  exportSpots: {
    method: "get",
    path: "/me/spots.geojson",
    summary: "One's own spots as GeoJSON",
    access: "account",
    download: "application/geo+json",
  },
  exportSpotsAsGpx: {
    method: "get",
    path: "/me/spots.gpx",
    summary: "One's own spots as GPX waypoints, each with its audience as its type",
    access: "account",
    download: "application/gpx+xml",
  },
  exportHarvests: {
    method: "get",
    path: "/me/harvests.csv",
    summary: "One's own harvests as CSV",
    access: "account",
    download: "text/csv",
  },
  deleteMe: {
    method: "delete",
    path: "/me",
    summary: "Delete one's account. Answers with the user as it was",
    access: "account",
    response: userSchema,
  },
} as const satisfies Endpoints;
