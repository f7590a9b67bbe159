import type { ContentBundle } from "../types/content";
import abdominalCases from "./cases/abdominal.json";
import cardiacRespiratoryCases from "./cases/cardiac-respiratory.json";
import generalCases from "./cases/general.json";
import mentalHealthCases from "./cases/mental-health.json";
import neurologicalCases from "./cases/neurological.json";
import traumaCases from "./cases/trauma.json";
import categories from "./categories.json";
import ecgPages from "./ecg.json";
import exams from "./exams.json";
import handover from "./handover.json";
import protocols from "./protocols.json";
import releases from "./releases.json";
import signs from "./signs.json";
import stemiThresholds from "./stemi-thresholds.json";

const latestRelease = releases[releases.length - 1];

// The content check validates this value against the schema before every test run and build.
export const BUNDLED_CONTENT = {
  version: latestRelease?.version,
  date: latestRelease?.date,
  categories,
  pages: [
    ...cardiacRespiratoryCases,
    ...neurologicalCases,
    ...traumaCases,
    ...abdominalCases,
    ...mentalHealthCases,
    ...generalCases,
    ...exams,
    ...ecgPages,
    ...signs,
    ...handover,
    ...protocols,
  ],
  stemiThresholds,
} as ContentBundle;
