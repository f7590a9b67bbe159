import { getVisibleTexts, launchApp, renderApp, START_TIME } from "../../../test/support/app";
import { createTestDriver } from "../../../test/support/testDriver";

it.each([
  "Not a clinical guideline",
  "not endorsed by any ambulance service",
  "does not replace service guidance, which always takes precedence",
  "does not assess, diagnose, triage or recommend treatment",
  "South Australian practice",
  "incomplete or out of date",
  "your own judgement within your scope of practice",
])("says %s", async (expectedText) => {
  await renderApp(await createTestDriver());
  expect(getVisibleTexts().join(" ")).toContain(expectedText);
});

it("stores the time of acceptance", async () => {
  const driver = await launchApp();
  expect(driver.select("SELECT disclaimer_accepted_at AS time FROM settings")).toEqual([
    { time: START_TIME },
  ]);
});
