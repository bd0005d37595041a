import { Router } from "express";
import { t } from "@/core/i18n";
import { isInviteCode, readInviteCode } from "@/core/inviteCodes";
import { appLink, renderPage } from "../../pages/renderPage";
import type { Settings } from "../../settings";

export function inviteLink({ PUBLIC_URL }: Settings, code: string): string {
  return `${PUBLIC_URL}/join/${code}`;
}

/** Never looks the code up. A page that told right codes from wrong would let anyone guess freely. */
export function invitePage(settings: Settings): Router {
  return Router().get(/^\/join\//, (request, response) => {
    const code = readInviteCode(request.path);
    response.set("X-Robots-Tag", "noindex");
    if (!isInviteCode(code))
      return renderPage(response.status(404), "invite", { title: t("That is not an invite link") });
    renderPage(response, "invite", {
      title: t("You're invited to a group"),
      preview: {
        description: t("Share fruit spots with your family, friends or club."),
        image: `${settings.PUBLIC_URL}/glyphs/plum.png`,
        url: inviteLink(settings, code),
      },
      code,
      appLink: appLink(`/join/${code}`),
      webLink: `/invite/${code}`,
    });
  });
}
