import type { Row } from "./files/table";

const MAX_REMEMBERED = 20_000;

/** Works each answer out once, since a list of a million rows repeats a few hundred texts. */
export function remembered<Input, Answer>(
  answer: (input: Input) => Answer,
  keyOf: (input: Input) => string = String,
): (input: Input) => Answer {
  const answers = new Map<string, Answer>();
  return (input) => {
    const key = keyOf(input);
    if (answers.size > MAX_REMEMBERED) answers.clear();
    if (!answers.has(key)) answers.set(key, answer(input));
    return answers.get(key) as Answer;
  };
}

/** For an answer that rests on these columns alone. */
export function rememberedByCells<Answer>(
  columns: readonly number[],
  answer: (row: Row) => Answer,
): (row: Row) => Answer {
  return remembered(answer, ({ cells }) => JSON.stringify(columns.map((column) => cells[column])));
}
