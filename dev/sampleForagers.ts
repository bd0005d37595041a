import type { Caller } from "@/lib/api/transport";
import type { FakeBackend } from "./fakeBackend";
import { signInForTesting } from "./testLogins";

export const SAMPLE_HANDLES = ["sample_bramble", "sample_sloe", "sample_quince", "sample_hazel"];

export type SampleCaller = Caller & { id: string };

export async function callerNamed(
  { url, context }: FakeBackend,
  handle: string,
): Promise<SampleCaller> {
  const { token, user } = await signInForTesting(context, { handle });
  return { serverUrl: url, token, id: user.id };
}

export function sampleForagers(backend: FakeBackend): Promise<SampleCaller[]> {
  return Promise.all(SAMPLE_HANDLES.map((handle) => callerNamed(backend, handle)));
}
