import type { RequestHandler } from "express";
import helmet from "helmet";

export function securityHeaders(publicUrl: string): RequestHandler {
  const isHttps = publicUrl.startsWith("https:");
  return helmet({
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    // Link previews show a spot's picture on other sites.
    crossOriginResourcePolicy: { policy: "cross-origin" },
    // Social sign-in returns in a pop-up that has to reach the window that opened it.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        // The hash is of the script in public/index.html.
        scriptSrc: ["'self'", "'sha256-52RzafUY6EY7Xz4qZMzVRVNMiFWZzli9IvuB5g/E2I4='"],
        // The browser map's worker and a photo that has not been sent yet are blobs.
        workerSrc: ["'self'", "blob:"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}
