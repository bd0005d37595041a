import { describe, expect, test } from "vitest";
import { placesApi, placeWhereabouts } from "@/core/api/places";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest();

describe("the places API", () => {
  test("a guest finds a town with its country", async () => {
    const { items } = await server.guest.call(placesApi.searchPlaces, { query: { q: "zurich" } });
    expect(items[0]).toMatchObject({
      name: "Zürich",
      country: "Switzerland",
      lat: 47.36667,
      lng: 8.55,
    });
    expect(placeWhereabouts(items[0])).toBe("Zurich, Switzerland");
  });

  test("a position brings a nearby namesake to the top", async () => {
    const query = { q: "paris", lat: 33.6, lng: -95.5 };
    const { items } = await server.guest.call(placesApi.searchPlaces, { query });
    expect(items.slice(0, 2).map((place) => place.country)).toEqual(["United States", "France"]);
  });

  test("a guest learns where a position is", async () => {
    const query = { lat: 48.3001, lng: 14.294 };
    expect(await server.guest.call(placesApi.namePlace, { query })).toEqual({ name: "Linz" });
  });

  test("a blank or endless search is refused with a field message", async () => {
    for (const q of ["  ", "a".repeat(201)]) {
      await expect(
        server.guest.call(placesApi.searchPlaces, { query: { q } }),
      ).rejects.toMatchObject({
        status: 400,
        fields: { q: expect.stringContaining("The search") },
      });
    }
  });
});
