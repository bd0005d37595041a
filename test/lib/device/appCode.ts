import { randomFillSync } from "node:crypto";
import path from "node:path";
import { build } from "esbuild";

/** What lib/ imports that Node lacks, by the last part of its name, made from a tab's parts. */
function standIns({ serverUrl, request, storage, locks, files }) {
  const foregroundListeners = new Set<(state: string) => void>();
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return files.has(this.uri);
    }
    create() {}
    copy = (to) => void files.set(to.uri, files.get(this.uri));
    delete = () => files.delete(this.uri);
    bytes = async () => files.get(this.uri);
  }
  return {
    axios: { request },
    serverUrl: { SERVER_URL: serverUrl },
    deviceStorage: { deviceStorage: storage },
    deviceLocks: { deviceLocks: locks },
    signInGate: { requireForager: async () => true },
    toast: { showToast() {} },
    netinfo: {},
    "async-storage": {
      getItem: storage.get,
      setItem: (key, text) => storage.write([[key, text]]),
      getAllKeys: async () => [...(await storage.read("")).keys()],
      multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.get(key)])),
      multiSet: storage.write,
      multiRemove: (keys) => storage.write(keys.map((key) => [key, null])),
    },
    "expo-crypto": { getRandomValues: randomFillSync },
    "expo-file-system": { File: Entry, Directory: Entry, Paths: { document: "file:///documents" } },
    "expo-localization": { getLocales: () => [] },
    "react-native": {
      AppState: {
        addEventListener(_, listener) {
          foregroundListeners.add(listener);
          return { remove: () => foregroundListeners.delete(listener) };
        },
        comeToForeground: () => foregroundListeners.forEach((listener) => listener("active")),
      },
    },
  };
}

export type AppCode = Awaited<ReturnType<typeof appCode>>;

/**
 * Bundles `appActs.ts` with the lib/ behind it, so that each start runs it with modules of its own.
 * A phone keeps its own storage code, over a stand-in for AsyncStorage.
 */
export async function appCode(platform: "phone" | "browser") {
  const ownParts = platform === "phone" ? ["deviceStorage", "deviceLocks"] : [];
  const names = Object.keys(standIns({ storage: {} })).filter((name) => !ownParts.includes(name));
  const hasStandIn = (name) => names.includes(path.basename(name));
  const shared = new Map();
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, "appActs.ts")],
    bundle: true,
    write: false,
    format: "cjs",
    alias: { "@tanstack/react-query": "@tanstack/query-core" },
    plugins: [
      {
        name: "leave out what holds no state",
        setup: ({ onResolve }) =>
          onResolve({ filter: /./ }, ({ path: name }) => {
            if (hasStandIn(name)) return { external: true };
            if (/^(\.|\/|@\/lib\/|@tanstack\/)/.test(name)) return undefined;
            shared.set(name, null);
            return { external: true };
          }),
      },
    ],
  });
  for (const name of shared.keys()) {
    const module = await import(/* @vite-ignore */ name);
    shared.set(name, typeof module.default === "function" ? module.default : module);
  }
  const run = new Function("module", "require", "setTimeout", "clearTimeout", outputFiles[0].text);

  return (tab) => {
    const [module, own] = [{ exports: {} }, standIns(tab)];
    run(
      module,
      (name) => shared.get(name) ?? own[path.basename(name)],
      tab.setTimeout,
      tab.clearTimeout,
    );
    return module.exports;
  };
}
