import type { Router } from "express";
import type { Job } from "../jobs";
import type { Route } from "./route";

/** What one subject adds to the server. */
export interface Feature {
  routes?: Route[];
  /** Whatever it serves outside the API. */
  pages?: Router;
  jobs?: Job[];
}
