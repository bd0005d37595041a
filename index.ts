// The system may start the app with no screen, only to run this task, so it is defined before any route.
import "./lib/push/backgroundCollection";
import "expo-router/entry";
