// Gives changed content a new version, which makes installed apps reseed and show the notice.
import { writeFileSync } from "node:fs";

import moment from "moment";

import { BUNDLED_CONTENT } from "../src/content";
import releases from "../src/content/releases.json";
import { findContentErrors } from "./content/contentRules";
import { exitOnErrors } from "./content/exitOnErrors";
import { hashContent } from "./content/releaseRules";

exitOnErrors(findContentErrors(BUNDLED_CONTENT));

const sha256 = hashContent(BUNDLED_CONTENT);
if (releases.at(-1)?.sha256 === sha256) {
  console.log(`Content is unchanged since version ${BUNDLED_CONTENT.version}.`);
} else {
  const version = String(Number(BUNDLED_CONTENT.version) + 1);
  const release = { version, date: moment().format("YYYY-MM-DD"), sha256 };
  const json = JSON.stringify([...releases, release], null, 2);
  writeFileSync("src/content/releases.json", `${json}\n`);
  console.log(`Released content version ${version}.`);
}
