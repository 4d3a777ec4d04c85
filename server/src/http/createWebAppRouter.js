import { existsSync } from "node:fs";
import path from "node:path";
import express from "express";
import expressStaticGzip from "express-static-gzip";
import helmet from "helmet";
import { ApiError } from "./ApiError.js";

const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br)?$/;

function createSecurityHeaders({ publicUrl, mapTileUrl }) {
  const tileOrigins = mapTileUrl
    ? [new URL(mapTileUrl).origin.replace("{s}", "*")]
    : [];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite runs as WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:", ...tileOrigins],
        connectSrc: [
          "'self'",
          "data:",
          "blob:",
          publicUrl.replace(/^http/, "ws"),
        ],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

function setCacheHeader(res, filePath) {
  res.setHeader(
    "Cache-Control",
    HASHED_FILE_NAME.test(filePath)
      ? "public, max-age=31536000, immutable"
      : "no-cache",
  );
}

/** Serves the web build in `webDirectory`; paths that name no file get its index page. */
export function createWebAppRouter(settings, webDirectory) {
  const router = express.Router();
  router.use(createSecurityHeaders(settings));
  // Sends the Brotli copies that `npm run build` writes, a fifth smaller than
  // compression on the fly.
  router.use(
    expressStaticGzip(webDirectory, {
      enableBrotli: true,
      serveStatic: { setHeaders: setCacheHeader },
    }),
  );
  router.get("/{*page}", (req, res, next) => {
    if (path.extname(req.path)) return next();
    if (!existsSync(path.join(webDirectory, "index.html"))) {
      throw new ApiError("not_found", 'No web build: run "npm run build"');
    }
    res.sendFile("index.html", { root: webDirectory });
  });
  return router;
}
