import { setImmediate } from "node:timers/promises";
import axios from "axios";
import { API_MARK_HEADER } from "@/core/api/endpoint";
import type { AppCode } from "./appCode";
import { SharedLocks } from "./SharedLocks";

export type Link = "up" | "down" | "loses replies" | "refuses";

const NEVER = new Promise<never>(() => {});
const SAVE_WAIT_MS = 2000;
const REFUSAL = {
  status: 403,
  headers: { [API_MARK_HEADER]: "1" },
  data: { error: { code: "forbidden", message: "Refused for the test." } },
};

/** A device in memory, on which the app's own lib/ runs in any number of tabs against a real server. */
export class TestDevice {
  entries = new Map<string, string>();
  /** By uri. */
  files = new Map<string, Uint8Array>();
  link: Link = "up";
  /** While it is a list, answers wait in it to be heard. */
  heldAnswers: (() => void)[] | null = null;
  private readonly calls = new Set<Promise<unknown>>();
  private readonly timers = new Set<{ run: () => void; delayMs: number }>();
  private readonly tabs = new Set<{ onWrite: Set<(keys: string[]) => void> }>();
  private readonly locks = new SharedLocks();

  constructor(
    private readonly code: AppCode,
    private readonly serverUrl: string,
  ) {}

  /** Starts the app. Once it is closed it hears nothing more, as when its process has ended. */
  async openTab() {
    const tab = { onWrite: new Set<(keys: string[]) => void>() };
    const isOpen = () => this.tabs.has(tab);
    const whileOpen = (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...given) => (isOpen() ? method(...given) : NEVER),
        ]),
      );
    this.tabs.add(tab);
    const app = this.code({
      serverUrl: this.serverUrl,
      request: (config) =>
        isOpen() ? this.request(config).finally(() => isOpen() || NEVER) : NEVER,
      storage: {
        ...whileOpen(this.storageFor(tab)),
        onWriteElsewhere: (listener) =>
          tab.onWrite.add(listener) && (() => tab.onWrite.delete(listener)),
        rescueOnClose() {},
        protect() {},
      },
      locks: whileOpen(this.locks.of(tab)),
      files: this.files,
      setTimeout: (run, delayMs = 0) => {
        const timer = { run: () => isOpen() && run(), delayMs };
        this.timers.add(timer);
        return timer;
      },
      clearTimeout: (timer) => this.timers.delete(timer),
    });
    await app.launch();
    const close = () => {
      this.tabs.delete(tab);
      this.locks.releaseAllOf(tab);
    };
    return { ...app, close };
  }

  /** Resolves once no call is on its way. */
  async callsAnswered() {
    do {
      await Promise.allSettled(this.calls);
      await setImmediate();
    } while (this.calls.size > 0);
  }

  /** Lets every answer be heard and every short wait run out. Longer timers never fire. */
  async settle() {
    for (const hear of this.heldAnswers ?? []) hear();
    this.heldAnswers = null;
    await this.callsAnswered();
    for (const timer of [...this.timers])
      if (timer.delayMs <= SAVE_WAIT_MS && this.timers.delete(timer)) timer.run();
    await this.callsAnswered();
  }

  private async request(config) {
    const { link } = this;
    if (link === "down") throw new Error("Network Error");
    if (link === "refuses" && ["post", "patch"].includes(config.method)) return REFUSAL;
    const call = axios.request(config);
    this.calls.add(call);
    const response = await call.finally(() => this.calls.delete(call));
    if (link === "loses replies") throw new Error("Network Error");
    if (this.heldAnswers) await new Promise<void>((hear) => this.heldAnswers.push(hear));
    return response;
  }

  private storageFor(tab) {
    const write = (changes) => {
      for (const [key, text] of changes) {
        if (text === null) this.entries.delete(key);
        else this.entries.set(key, text);
      }
      const listeners = [...this.tabs]
        .filter((other) => other !== tab)
        .flatMap(({ onWrite }) => [...onWrite]);
      for (const listener of listeners) queueMicrotask(() => listener(changes.map(([key]) => key)));
    };
    const get = (key) => this.entries.get(key) ?? null;
    return {
      get,
      write,
      read: (prefix) => new Map([...this.entries].filter(([key]) => key.startsWith(prefix))),
      update: (key, change) => write([[key, change(get(key))]]),
    };
  }
}
