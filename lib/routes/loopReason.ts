import type { StopSpot } from "@/core/api/routes";
import type { Suggestion } from "@/core/api/suggestions";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { DAY_MS } from "@/core/time";

const MOST_NAMED = 5;

/** Lines such as "Plum seen ripe yesterday" and "Walnut, Fig in season", with each plant once. */
export function loopReason(
  spots: StopSpot[],
  seenRipeOn: Suggestion["seenRipeOn"],
  today: string,
): string {
  const dayOf = ({ id }: StopSpot): string => seenRipeOn[id] ?? "";
  const plants = [...spots]
    .sort((a, b) => dayOf(b).localeCompare(dayOf(a)))
    .map((spot) => ({ title: spotTitle(spot), day: dayOf(spot) }))
    .filter(({ title }, index, all) => all.findIndex((each) => each.title === title) === index);
  const named = plants.slice(0, MOST_NAMED);
  const phrases = [...new Set(named.map(({ day }) => day))].map((day) => {
    const titles = named.flatMap((plant) => (plant.day === day ? plant.title : [])).join(", ");
    if (!day) return t("{plants} in season", { plants: titles });
    return t(
      "{days, plural, =0 {{plants} seen ripe today} =1 {{plants} seen ripe yesterday} other {{plants} seen ripe # days ago}}",
      { plants: titles, days: Math.max(0, (Date.parse(today) - Date.parse(day)) / DAY_MS) },
    );
  });
  const count = plants.length - named.length;
  if (count > 0)
    phrases.push(t("{count, plural, one {# more plant} other {# more plants}}", { count }));
  return phrases.join("\n");
}
