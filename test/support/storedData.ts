import type { FakeBackend } from "@/dev/fakeBackend";
import { packageFile } from "@/server/src/packageFiles";
import { apiClient } from "./apiClient";

export const STORED_DATA = packageFile("test/fixtures/server");

/** The files that one release wrote: its embedded database, a backup of it, and what it answered. */
export const storedFilesOf = (release: string) => ({
  database: `${STORED_DATA}/${release}/database.tar.xz`,
  backup: `${STORED_DATA}/${release}/backup`,
  answers: `${STORED_DATA}/${release}/answers.json`,
});

export async function answersTo(backend: FakeBackend, token: string, paths: string[]) {
  const answers = {};
  for (const path of paths) {
    const { status, body } = await apiClient(backend.url, token).request("get", path);
    if (status !== 200) throw new Error(`${path} answered ${status}.`);
    answers[path] = body;
  }
  return answers;
}

/** Invite links hold the server's address. */
export const FIXED_ADDRESS = { environment: { PUBLIC_URL: "https://plumward.test" } };
