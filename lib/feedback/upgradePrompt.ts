import { create } from "zustand";
import type { TierLimit } from "@/core/tierLimits";

export const useUpgradePrompt = create<{ limit: TierLimit | null }>(() => ({ limit: null }));

export function showUpgradePrompt(limit: TierLimit): void {
  useUpgradePrompt.setState({ limit });
}

export function closeUpgradePrompt(): void {
  useUpgradePrompt.setState({ limit: null });
}
