import type { ReactNode } from "react";
import { ImportFlow } from "@/components/imports/ImportFlow";
import { useAccountId } from "@/hooks/use-user";

export default function ImportsScreen(): ReactNode {
  return <ImportFlow key={useAccountId()} />;
}
