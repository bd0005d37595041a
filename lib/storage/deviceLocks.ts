// A phone runs the app only once at a time.
export { localLocks as deviceLocks } from "./localLocks";
