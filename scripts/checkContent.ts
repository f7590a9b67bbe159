import { BUNDLED_CONTENT } from "../src/content";
import releases from "../src/content/releases.json";
import { findContentErrors } from "./content/contentRules";
import { exitOnErrors } from "./content/exitOnErrors";
import { findReleaseErrors } from "./content/releaseRules";

exitOnErrors(findContentErrors(BUNDLED_CONTENT));
exitOnErrors(findReleaseErrors(BUNDLED_CONTENT, releases));
console.log(
  `Content version ${BUNDLED_CONTENT.version} is valid: ${BUNDLED_CONTENT.pages.length} pages.`,
);
