import { describe, expect, test } from "vitest";
import { joinPieces, landRings } from "@/server/src/features/tiles/coast";
import { encloses, groundAt } from "./readTile";

test.each([
  ["the Sahara", 23, 10, "land"],
  ["the Atlantic", 30, -40, "water"],
  ["Chukotka, beyond the antimeridian", 66.8, -177, "land"],
  ["the Norwegian Sea, level with Chukotka", 67, 0, "water"],
  ["the Indian Ocean, level with Fiji", -16.4, 80, "water"],
  ["the Caspian", 42, 50.5, "water"],
  ["Antarctica", -80, 60, "land"],
])("the world outline has %s right", (_name, lat, lng, expected) => {
  expect([2, 13].map((zoom) => groundAt([], { lat, lng }, zoom))).toEqual([expected, expected]);
});

describe("a coast that the extract cuts off", () => {
  const FRAME = [0, 0, 10, 10];
  const landAt = (pieces, points) =>
    points.map((point) => encloses(landRings(joinPieces(pieces), FRAME), point));

  test("has land on its left, up to the frame", () => {
    const southwards = [
      [
        [4, 5],
        [4, 0.5],
      ],
      [
        [4, 10],
        [4, 5],
      ],
    ];
    expect(
      landAt(southwards, [
        [9, 9],
        [9, 0.2],
        [1, 5],
      ]),
    ).toEqual([true, true, false]);
  });

  test("is carried over a gap in the data", () => {
    const broken = [
      [
        [4, 10],
        [4, 5.2],
      ],
      [
        [4, 5],
        [4, 0],
      ],
    ];
    expect(
      landAt(broken, [
        [9, 5.1],
        [1, 5.1],
      ]),
    ).toEqual([true, false]);
  });

  test("leaves a strait open between two shores, with its island", () => {
    const strait = [
      [
        [7, 10],
        [7, 0],
      ],
      [
        [3, 0],
        [3, 10],
      ],
      [
        [4, 4],
        [6, 4],
        [5, 6],
        [4, 4],
      ],
    ];
    expect(
      landAt(strait, [
        [1, 5],
        [5, 8],
        [5, 5],
        [9, 5],
      ]),
    ).toEqual([true, false, true, true]);
  });
});
