import { useMutation } from "@tanstack/react-query";
import { importsApi, type ImportOutcome } from "@/core/api/imports";
import { ApiError } from "@/lib/api/apiError";
import { callApi } from "@/lib/api/client";
import { oncePerTap } from "@/lib/feedback/doubleTap";
import { showFailure } from "@/lib/feedback/failures";
import { pickFile, type PickedFile } from "@/lib/files/pickFile";

export interface ChosenList {
  fileName: string;
  bytes: Uint8Array;
  preview: ImportOutcome;
}

export interface ListChoice {
  list: ChosenList | undefined;
  isReading: boolean;
  failure: string | undefined;
  choose: () => void;
  clear: () => void;
}

async function readList({ name: fileName, size = 0, read }: PickedFile): Promise<ChosenList> {
  const { maxBytes, tooLargeMessage } = importsApi.importSpots.upload;
  if (size > maxBytes) throw new ApiError("too_large", tooLargeMessage());
  const bytes = await read();
  const query = { fileName, dryRun: true };
  return {
    fileName,
    bytes,
    preview: await callApi(importsApi.importSpots, { query, body: bytes }),
  };
}

/** Picks a file, and has the server say what it holds. */
export function useListChoice(): ListChoice {
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: readList,
    gcTime: 0,
  });
  return {
    list: data,
    isReading: isPending,
    failure: error?.message,
    choose: oncePerTap("pick a list", () =>
      pickFile().then((file) => file && mutate(file), showFailure),
    ),
    clear: reset,
  };
}
