import { eq } from "drizzle-orm";
import { Router, type RequestHandler } from "express";
import { z } from "zod";
import { idField } from "@/core/api/fields";
import { t } from "@/core/i18n";
import type { Db } from "../../db/database";
import { MAIL_TOPICS, type MailTopic } from "../../db/tables/mailings";
import { users, type UserRow } from "../../db/tables/users";
import { renderPage } from "../../pages/renderPage";
import { TOPICS } from "./mailTopics";

const PATH = "/unsubscribe/:topic/:key";
const linkSchema = z.object({ topic: z.enum(MAIL_TOPICS), key: idField });

export function unsubscribePath(user: UserRow, topic: MailTopic): string {
  return `/unsubscribe/${topic}/${user.unsubscribeKey}`;
}

/** As RFC 8058 has it: one POST stops the mail. A GET only asks, since mail scanners open every link. */
export function unsubscribePage(db: Db): Router {
  const answer: RequestHandler = async (request, response) => {
    const link = linkSchema.safeParse(request.params).data;
    const [user] = link
      ? await db.select().from(users).where(eq(users.unsubscribeKey, link.key))
      : [];
    if (!link || !user) {
      return renderPage(response.status(404), "unsubscribe", {
        title: t("This link does not work"),
        message: t("It was not copied whole, or its account has been deleted."),
      });
    }
    const { choice, whySent } = TOPICS[link.topic];
    if (request.method === "POST") {
      await db
        .update(users)
        .set({ [choice]: false })
        .where(eq(users.id, user.id));
    } else if (user[choice]) {
      return renderPage(response, "unsubscribe", {
        title: t("Stop these mails?"),
        message: whySent(),
        asks: true,
      });
    }
    renderPage(response, "unsubscribe", {
      title: t("These mails have stopped"),
      message: t("You can turn them on again in Settings."),
    });
  };
  return Router().get(PATH, answer).post(PATH, answer);
}
