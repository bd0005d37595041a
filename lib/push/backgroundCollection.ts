import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { speakWantedLanguage } from "../language/appLanguage";
import { collectPushes } from "./pushCollection";

const TASK_NAME = "collect-pushes";
// The least that Android allows. Either system may wait much longer.
const EVERY_MINUTES = 15;

defineTask(TASK_NAME, () =>
  speakWantedLanguage()
    .then(collectPushes)
    .then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
);

export async function collectPushesInBackground(): Promise<void> {
  if (Platform.OS !== "web") await registerTaskAsync(TASK_NAME, { minimumInterval: EVERY_MINUTES });
}
