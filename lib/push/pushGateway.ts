import type { Push } from "@/core/api/zones";

/** How zone alerts reach this device. The server decides who is told. Both `on` calls return a stop. */
export interface PushGateway {
  /** Resolves to this device's push id, or to null while notifications are not allowed. */
  register(): Promise<string | null>;
  onReceive(handler: (push: Push) => void): () => void;
  /** `path` is the screen that the tapped notification leads to. */
  onOpen(handler: (path: string) => void): () => void;
}
