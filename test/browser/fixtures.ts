import { test as base, expect } from "@playwright/test";
import { servePreview } from "../../scripts/preview-server";
import { person } from "./person";

export { expect };

/** A time in Berlin in winter, where these tests take place. */
export const berlin = (text) => Date.parse(`${text.replace(" ", "T")}+01:00`);
export const NOW = berlin("2027-01-07 15:00");

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await servePreview();
      await provide(server);
      server.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Fails any test that logs an error or reaches outside the preview. */
  context: async ({ context, baseURL }, provide) => {
    const problems = [];
    context.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    context.on("weberror", (error) => problems.push(error.error().stack));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await context.clock.install({ time: NOW });
    await provide(context);
    expect(problems).toEqual([]);
  },

  me: ({ page }, provide) => provide(person(page)),
});
