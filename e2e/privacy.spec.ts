import { expect, test } from "@playwright/test";

import { launchApp } from "./support/actions";
import { SCREEN_TOURS } from "./support/screenTour";

for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
  test(`${tourName} requests only the preview's own files`, async ({ page, context, baseURL }) => {
    const urls = [];
    context.on("request", (request) => urls.push(request.url()));
    page.on("websocket", (socket) => urls.push(socket.url()));
    await page.clock.install();

    await launchApp(page);
    await runTour(page, async () => {});

    const ownFilePattern = new RegExp(`^${baseURL}/($|favicon.ico|_expo/static/|assets/)`);
    expect(urls).toContain(`${baseURL}/`);
    expect(urls.filter((url) => !ownFilePattern.test(url))).toEqual([]);
  });
}
