import { Router, type RequestHandler } from "express";
import { idField } from "@/core/api/fields";
import { t } from "@/core/i18n";
import { withoutSentenceEnd } from "@/core/pastedLinks";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { appLink, renderPage, type PageHead } from "../../pages/renderPage";
import { findRoute } from "../routes/routeReads";
import { findSpots } from "../spots/spotReads";
import { appLinks } from "./appLinks";
import { glyphPictures } from "./glyphPictures";
import { routePage } from "./routePage";
import { spotPage } from "./spotPage";

/** Each is the name of a template, and of the app's screen for the same thing. */
const SHARED = {
  spot: {
    async read(context: Context, id: string): Promise<PageHead | undefined> {
      const spot = (await findSpots(context.db, null, [id])).get(id);
      return spot && spotPage(context, spot);
    },
    unavailable: () => ({
      title: t("Spot unavailable"),
      message: t(
        "This spot isn't public, or is no longer on the map. If it belongs to one of your groups, open it in Plumward and sign in.",
      ),
    }),
  },
  route: {
    async read(context: Context, id: string): Promise<PageHead | undefined> {
      const found = await findRoute(context, null, id);
      return found && routePage(context, found.route, found.timeZone);
    },
    unavailable: () => ({
      title: t("Route unavailable"),
      message: t(
        "This route isn't shared by link, or has been deleted. If it is an outing of one of your groups, open it in Plumward and sign in.",
      ),
    }),
  },
};

/** Shows what a guest can see. A member still reaches what is a group's by the missing page's links. */
function sharePage(context: Context, thing: keyof typeof SHARED): RequestHandler {
  return async (request, response) => {
    const id = idField.safeParse(withoutSentenceEnd(request.path).split("/")[2]).data;
    const page = id && (await SHARED[thing].read(context, id));
    const webLink = id ? `/${thing}/${id}` : "/";
    const links = { webLink, appLink: appLink(webLink) };
    // A route is for those who were given its link.
    if (thing === "route") response.set("X-Robots-Tag", "noindex");
    if (page) renderPage(response, thing, { ...page, ...links });
    else
      renderPage(response.status(404), "unavailable", { ...SHARED[thing].unavailable(), ...links });
  };
}

export function shareFeature(context: Context): Feature {
  return {
    // With a parameter, Express would itself refuse a link that holds a stray percent sign.
    pages: Router()
      .get(/^\/s\//, sharePage(context, "spot"))
      .get(/^\/r\//, sharePage(context, "route"))
      .use(glyphPictures(), appLinks(context.environment)),
  };
}
