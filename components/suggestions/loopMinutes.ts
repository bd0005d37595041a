import { MAX_LOOP_MINUTES } from "@/core/api/suggestions";

export const OFFERED_MINUTES = [30, 60, 120, MAX_LOOP_MINUTES];
