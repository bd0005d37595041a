import { useEffect, useState } from "react";
import { onAccountChange } from "@/lib/session/sessionStore";

export function useEndedSignInCount(): number {
  const [count, setCount] = useState(0);
  useEffect(
    () =>
      onAccountChange((_accountId, previous) => {
        if (previous.accountId) setCount((earlier) => earlier + 1);
      }),
    [],
  );
  return count;
}
