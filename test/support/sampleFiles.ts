import { SAMPLE_DATA, sampleFile } from "@/dev/sampleData";

/** A real data file, or null for the test to skip on. CI lets nothing skip. */
export function sampleFileOrSkip(relativePath: string) {
  const file = sampleFile(relativePath);
  if (file) return file;
  const reason = `${relativePath} is not in SAMPLE_DATA (${SAMPLE_DATA})`;
  if (process.env.FORBID_SKIPS) throw new Error(reason);
  console.warn(`Skipping tests on real data: ${reason}.`);
  return null;
}
