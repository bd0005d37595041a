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
        // The hash is of the one line in public/index.html that sets the theme.
        scriptSrc: ["'self'", "'sha256-qdzXESSOOjSLbhqvrVRxMIPXf+dMRG5c9+GCwINm7Pw='"],
        // The browser map's worker and a photo that has not been sent yet are blobs.
        workerSrc: ["'self'", "blob:"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}
