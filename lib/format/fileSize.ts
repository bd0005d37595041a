import { formatNumber, t } from "@/core/i18n";

/** "0.4 MB", "12 MB". Never less than 0.1. */
export function formatFileSize(bytes: number): string {
  const megabytes = Math.max(0.1, bytes / 1e6);
  const size = formatNumber(megabytes, { maximumFractionDigits: megabytes < 10 ? 1 : 0 });
  return t("{size} MB", { size });
}
