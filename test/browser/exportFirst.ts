import { appUnderTest } from "./fixtures";

/** Exports the web build before the first test's time starts to run. */
export default async function exportFirst() {
  await appUnderTest();
}
