import { Fragment, type PropsWithChildren, type ReactNode } from "react";
import { useLanguage } from "@/hooks/shell/use-language";

/** Draws its children anew in another language, so that `t` need not be a hook. */
export function InCurrentLanguage({ children }: PropsWithChildren): ReactNode {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}
