import { serverInfoApi, type ServerInfo } from "@/core/api/serverInfo";
import { useApiQuery } from "./use-api-query";

/** Undefined until the server has said. */
export function useServerInfo(enabled = true): ServerInfo | undefined {
  return useApiQuery(serverInfoApi.getServerInfo, {}, { enabled }).data;
}
