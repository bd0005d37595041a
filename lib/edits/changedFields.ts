const asText = (value: unknown): string => JSON.stringify(value === "" ? null : (value ?? null));

/** What an edit is to carry. The fields in one of `sets` mean something only together. */
export function changedFieldsOf<Body extends object>(
  body: Body,
  before: Body,
  sets: (keyof Body & string)[][],
): string[] {
  const changed = (Object.keys(body) as (keyof Body & string)[])
    .filter((field) => asText(body[field]) !== asText(before[field]))
    .flatMap((field): string[] => sets.find((fields) => fields.includes(field)) ?? [field]);
  return [...new Set(changed)];
}
