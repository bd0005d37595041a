import { replaceEqualDeep } from "@tanstack/react-query";
import { useLayoutEffect, useRef, useState } from "react";

/** The same object for as long as its plain data stays equal. */
export function useSteadyValue<Value>(value: Value): Value {
  const [kept, setKept] = useState(value);
  const steady = replaceEqualDeep(kept, value);
  if (steady !== kept) setKept(steady);
  return steady;
}

/** One function for the life of a component, which calls the latest handler. */
export function useSteadyHandler<Argument = void, Result = void>(
  handler: ((argument: Argument) => Result) | undefined,
): (argument: Argument) => Result | undefined {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  const [steady] = useState(() => (argument: Argument) => latest.current?.(argument));
  return steady;
}
