import { Eta } from "eta";
import type { Response } from "express";
import { packageFile } from "../packageFiles";

const templates = new Eta({ views: packageFile("server/templates"), cache: true });

/** What the layout reads. */
export interface PageHead {
  title: string;
  /** Shown where the link is pasted. `image` is a whole URL. */
  preview?: { description: string; image: string; url: string };
}

/** Opens a path in the phone app, even from a page of the host whose links the app claims. */
export function appLink(path: string): string {
  return `plumward:/${path}`;
}

/** Answers with one of server/templates, inside the layout. `<%= %>` escapes what it prints. */
export function renderPage<Data extends PageHead>(
  response: Response,
  template: string,
  data: Data,
): void {
  const body = templates.render(template, data);
  // Who may see a page can change by the next request.
  response.set("Cache-Control", "no-store").send(templates.render("layout", { ...data, body }));
}
