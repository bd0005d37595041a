import { buffer } from "node:stream/consumers";
import { shrunkTo } from "./shrinking";

// `shrunkTo` as a process, from stdin to stdout. It writes nothing for a broken picture.
const picture = await buffer(process.stdin);
process.stdout.write(await shrunkTo(Number(process.argv[2]), picture).catch(() => ""));
