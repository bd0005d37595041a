import type { ThemeChoice } from "./themeChoice";

/** Has what the browser draws follow the theme. */
export function applyToSystem(choice: ThemeChoice, pageColor: string): void {
  document.documentElement.dataset.theme = choice;
  document.querySelector('meta[name="theme-color"]')?.setAttribute("content", pageColor);
  try {
    // For public/index.html, whose first paint cannot wait for the app's own storage.
    localStorage.setItem("theme", choice);
  } catch {
    // Where storage is blocked, that paint follows the system.
  }
}
