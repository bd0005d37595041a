import { expect, test } from "vitest";
import { readQuantity } from "@/core/quantities";

test.each([
  ["1,5", ".", 1.5],
  ["1.5", ",", 1.5],
  [" 500 ", ".", 500],
  [",5", ".", 0.5],
  ["2.", ".", 2],
  ["1.500", ".", 1.5],
  ["1,500", ",", 1.5],
  ["0,500", ".", 0.5],
  ["1234,500", ".", 1234.5],
  ["1 500", ",", 1500],
  ["1\u202f500,5", ",", 1500.5],
])("%j, where the device's mark is %j, means %d", (text, mark, quantity) => {
  expect(readQuantity(text, mark)).toEqual({ quantity });
});

test.each([
  ["1,500", ".", "1.5 or 1500"],
  ["12.250", ",", "12,25 or 12250"],
  ["1e3", ".", "exponent"],
  ["1,500.5", ".", "one decimal mark"],
  ["500 g", ".", "only a number"],
  ["0x10", ".", "only a number"],
  ["  ", ".", "how much"],
])(
  "%j, where the device's mark is %j, gets a message that names the cause",
  (text, mark, cause) => {
    expect(readQuantity(text, mark)).toEqual({ problem: expect.stringContaining(cause) });
  },
);
