import { Router, type RequestHandler } from "express";
import { idField } from "@/core/api/fields";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { appLink, renderPage } from "../../pages/renderPage";
import { findSpots } from "../spots/spotReads";
import { appLinks } from "./appLinks";
import { glyphPictures } from "./glyphPictures";
import { spotPage } from "./spotPage";

// With a parameter, Express would itself refuse a link that holds a stray percent sign.
const SHARE_PATH = /^\/s\//;

/** Shows what a guest can see. A member still reaches a group's spot by the missing page's links. */
function sharePage(context: Context): RequestHandler {
  return async (request, response) => {
    const id = idField.safeParse(request.path.split("/")[2]).data;
    const spot = id && (await findSpots(context.db, null, [id])).get(id);
    const webLink = id ? `/spot/${id}` : "/";
    const links = { webLink, appLink: appLink(webLink) };
    if (spot) renderPage(response, "spot", { ...spotPage(context, spot), ...links });
    else
      renderPage(response.status(404), "missing-spot", { title: t("Spot unavailable"), ...links });
  };
}

export function shareFeature(context: Context): Feature {
  return {
    pages: Router()
      .get(SHARE_PATH, sharePage(context))
      .use(glyphPictures(), appLinks(context.environment)),
  };
}
