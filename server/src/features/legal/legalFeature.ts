import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { Router } from "express";
import { z } from "zod";
import { emailField } from "@/core/api/auth";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { appLink, renderPage } from "../../pages/renderPage";
import { parseSettings } from "../../settings";

const PAGE_TITLES = {
  terms: () => t("Terms of use"),
  privacy: () => t("Privacy"),
  contact: () => t("Contact"),
  "delete-account": () => t("Delete your account"),
};

const operatorSettings = z.object({
  CONTACT_EMAIL: emailField.optional(),
});

/** The operator's pages. DATA_DIR/pages/NAME.html replaces the text of one. */
export function legalFeature({ environment, settings }: Context): Feature {
  const { CONTACT_EMAIL } = parseSettings(operatorSettings, environment);
  const pages = Router();
  for (const [name, title] of Object.entries(PAGE_TITLES)) {
    const ownFile = path.join(settings.DATA_DIR, "pages", `${name}.html`);
    pages.get(`/${name}`, async (_request, response) => {
      renderPage(response, "legal", {
        name,
        title: title(),
        ownText: existsSync(ownFile) ? await readFile(ownFile, "utf8") : null,
        operator: settings.OPERATOR_NAME,
        email: CONTACT_EMAIL,
        backupDays: settings.DATABASE_URL ? 0 : settings.BACKUPS_KEPT,
        webLink: "/account/delete",
        appLink: appLink("/account/delete"),
      });
    });
  }
  return { pages };
}
