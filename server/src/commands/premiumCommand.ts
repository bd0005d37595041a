import { Command } from "commander";
import { z } from "zod";
import { emailField } from "@/core/api/auth";
import { everyAddressLike, giftPremium } from "../features/premium/premiumUntil";
import { withDatabase } from "./withDatabase";

async function grant(address: string, { until }: { until: string }): Promise<void> {
  const { data: email } = emailField.safeParse(address);
  if (!email) throw new Error(`"${address}" is not an email address.`);
  const isDomain = email === everyAddressLike(email);
  if (email.includes("*") && !isDomain)
    throw new Error(`A * can only stand for a whole name, as in "${everyAddressLike(email)}".`);
  const named = isDomain ? `Every address at ${email.split("@")[1]}` : email;
  const day = until
    .trim()
    .split(/[-/.]/)
    .map((part) => part.padStart(2, "0"))
    .join("-");
  if (!z.iso.date().safeParse(day).success)
    throw new Error(`"${until}" is not a real date with the year first. Write it as YYYY-MM-DD.`);

  const end = new Date(`${day}T23:59:59.999Z`);
  await withDatabase(({ db }) => giftPremium(db, email, end));
  console.log(
    end > new Date()
      ? `${named} has premium until the end of ${day} (UTC).`
      : `${day} has passed, so ${email} has no complimentary premium of its own.`,
  );
}

export const premiumCommand = new Command("premium").description("manage complimentary premium");

premiumCommand
  .command("grant")
  .description("give premium to an address, whether or not it has signed in yet")
  .argument("<email>", "an address, or '*@club.example' for all of a domain")
  .requiredOption("--until <YYYY-MM-DD>", "its last day; a past day takes an earlier grant back")
  .action(grant);
