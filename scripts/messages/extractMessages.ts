import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Eta } from "eta";
import ts from "typescript";
import { messageKey } from "@/core/i18n";
import { packageFile } from "@/server/src/packageFiles";

const FOLDERS = ["app", "components", "hooks", "lib", "core", "server/src", "server/templates"];
const MESSAGE_FUNCTIONS = ["t", "tHtml"];

function keysIn(file: string): string[] {
  const text = readFileSync(packageFile(file), "utf8");
  const code = file.endsWith(".eta") ? new Eta().compileToString(text) : text;
  const keys: string[] = [];
  const literal = (node: ts.Node): string => {
    if (ts.isStringLiteralLike(node)) return node.text;
    throw new Error(`${file} has a message that is not written in place.`);
  };
  const visit = (node: ts.Node): void => {
    if (
      ts.isCallExpression(node) &&
      ts.isIdentifier(node.expression) &&
      MESSAGE_FUNCTIONS.includes(node.expression.text)
    ) {
      const [english, , meaning] = node.arguments;
      keys.push(messageKey(literal(english), meaning && literal(meaning)));
    }
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(file, code, ts.ScriptTarget.Latest));
  return keys;
}

/** Every message in the source, with the files that use it. */
export function extractMessages(): Map<string, string[]> {
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(packageFile(folder), { recursive: true, encoding: "utf8" })
      .filter((name) => /\.(tsx?|eta)$/.test(name))
      .sort()
      .map((name) => path.join(folder, name)),
  );
  const uses = new Map<string, string[]>();
  for (const file of [...files, "app.config.ts"])
    for (const key of new Set(keysIn(file))) uses.set(key, [...(uses.get(key) ?? []), file]);
  return uses;
}
