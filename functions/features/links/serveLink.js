import { FEEDS_FOLDER } from "../../domain/links.js";
import { idSchema } from "../../domain/schema.js";
import { ASSOCIATION_FILES } from "./association.js";
import { readCalendarFeed } from "./calendarFeed.js";
import { readContent } from "./contents.js";
import { renderPage } from "./page.js";

const HEADERS = {
  "Cache-Control": "public, max-age=30",
  "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
};

const NOT_FOUND = {
  title: "Pagina non trovata",
  summary: "Il collegamento non è corretto, o la redazione ha tolto il contenuto.",
};

async function replyTo(context, parts) {
  const { apps } = context;
  const [folder, name] = parts;
  const notFound = () => ({ status: 404, type: "html", body: renderPage(NOT_FOUND, apps, "") });

  if (folder === ".well-known" && ASSOCIATION_FILES.has(name)) {
    return { type: "json", body: JSON.stringify(ASSOCIATION_FILES.get(name)(apps)) };
  }
  if (!parts.every((part) => idSchema.safeParse(part).success)) return notFound();
  if (folder === FEEDS_FOLDER) {
    const feed = name && (await readCalendarFeed(context, name));
    return feed ? { type: "text/calendar", body: feed } : notFound();
  }
  const content = await readContent(context, parts);
  return content ? { type: "html", body: renderPage(content, apps, parts.join("/")) } : notFound();
}

/** Answers every https link, for whoever has no app. The query string plays no part. */
export async function serveLink(context, request, response) {
  const parts = request.path
    .replace(/\.ics$/, "")
    .split("/")
    .filter(Boolean);
  const { status = 200, type, body } = await replyTo(context, parts);
  response.status(status).set(HEADERS).type(type).send(body);
}
