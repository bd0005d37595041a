import { SingleBar } from "cli-progress";

/** `share` runs from 0 to 1 within the stage that `label` names. */
export type ShowProgress = (label: string, share: number) => void;

export async function withProgressBar<Result>(
  work: (show: ShowProgress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: "{bar} {percentage}% {label}",
    barsize: 24,
    clearOnComplete: true,
    linewrap: true,
  });
  let shown: string | undefined;
  try {
    return await work((label, share) => {
      if (!shown) bar.start(1, share, { label });
      // The bar draws only on a terminal. A log gets a line for each stage.
      if (label !== shown && !process.stderr.isTTY) console.log(label);
      bar.update(share, { label });
      shown = label;
    });
  } finally {
    bar.stop();
  }
}
