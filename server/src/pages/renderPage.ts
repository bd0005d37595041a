import { Eta } from "eta";
import type { Response } from "express";
import { currentLanguage, currentTranslator, t, type MessageValues } from "@/core/i18n";
import { packageFile } from "../packageFiles";

const templates = new Eta({
  views: packageFile("server/templates"),
  cache: true,
  functionHeader: "const { t, tHtml } = it;",
});

/** For a message with markup of its own. Its values stay text. */
function tHtml(english: string, values: MessageValues = {}): string {
  const escaped = Object.entries(values).map(([name, value]) => [
    name,
    templates.config.escapeFunction(value),
  ]);
  return currentTranslator().format(english, Object.fromEntries(escaped));
}

/** What the layout reads. */
export interface PageHead {
  title: string;
  /** A file in server/templates that adds to page.css. */
  stylesheet?: string;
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
  const page = { ...data, t, tHtml, language: currentLanguage() };
  const body = templates.render(template, page);
  // Who may see a page can change by the next request.
  response.set("Cache-Control", "no-store").send(templates.render("layout", { ...page, body }));
}
