// The system may start the app with no screen, only to run this task, so it is defined before any screen.
import "./lib/push/backgroundCollection";
import { registerRootComponent } from "expo";
import App from "./app/App";

registerRootComponent(App);
