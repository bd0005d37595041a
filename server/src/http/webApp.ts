import express, { Router } from "express";
import precompressed from "express-static-gzip";

/** Serves the app's web build. The app does its own routing, so every page is its index. */
export function webApp(directory: string): Router {
  const router = Router();
  // Expo puts a hash of the content in these files' names.
  for (const folder of ["/_expo", "/assets"]) {
    router.use(
      folder,
      precompressed(directory + folder, {
        enableBrotli: true,
        orderPreference: ["br"],
        serveStatic: { immutable: true, maxAge: "1y" },
      }),
    );
  }
  router.use(express.static(directory));
  router.get("/{*page}", (request, response, next) => {
    if (!request.headers.accept?.includes("text/html")) return next();
    response.sendFile("index.html", { root: directory });
  });
  return router;
}
