import { once } from "node:events";
import axios from "axios";
import { API_PREFIX } from "@/core/api/endpoint";

let faults = [];

/** The app's own calls that the server has answered, each as "POST /groups". */
export const answeredCalls: string[] = [];

axios.interceptors.response.use(async (response) => {
  const { method, url, signal } = response.config;
  // Only the app's own calls carry a signal.
  if (!signal) return response;
  const call = `${method.toUpperCase()} ${url.split(API_PREFIX)[1]}`;
  answeredCalls.push(call);
  const fault = faults.find(({ calls, times }) => times > 0 && calls.test(call));
  if (!fault) return response;
  fault.times -= 1;
  if (fault.isStalled) await once(signal as AbortSignal, "abort");
  if (fault.isLost) throw new Error("Network Error");
  return { ...response, status: 500, data: { error: { code: "internal", message: "It broke." } } };
});

/** The server does what these calls ask, but the app never hears so. */
export const loseReplies = (calls: RegExp, times = 1) =>
  faults.push({ calls, times, isLost: true });

/** No reply comes, until the app gives up. */
export const stallReplies = (calls: RegExp) =>
  faults.push({ calls, times: Infinity, isStalled: true, isLost: true });

export const failReplies = (calls: RegExp) => faults.push({ calls, times: Infinity });

export function mendSignal() {
  faults = [];
  answeredCalls.length = 0;
}
