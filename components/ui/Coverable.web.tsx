import { useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from "react";

/**
 * Keeps the keyboard out of what stays drawn under something else. Hiding it or making it inert
 * has the browser style and paint all of it again, there and back, so that waits for a key.
 */
export function Coverable({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  const holder = useRef<HTMLDivElement>(null);
  const hasShown = useRef(false);
  useLayoutEffect(() => {
    if (!isCovered) hasShown.current = true;
    const screen = holder.current;
    if (!screen || !isCovered) return;
    screen.querySelector<HTMLElement>(":focus")?.blur();
    const shut = (): void => screen.setAttribute("inert", "");
    // What starts out under a linked screen has not been painted yet.
    if (!hasShown.current) shut();
    addEventListener("keydown", shut, true);
    screen.addEventListener("focusin", shut);
    return () => {
      removeEventListener("keydown", shut, true);
      screen.removeEventListener("focusin", shut);
      screen.removeAttribute("inert");
    };
  }, [isCovered]);
  return (
    <div ref={holder} style={{ display: "contents" }}>
      {children}
    </div>
  );
}
