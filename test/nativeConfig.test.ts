// Generates the native projects in a temporary directory, and reads them. Needs no mobile SDK.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import packageJson from "../package.json";

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "case-card-"));
const readProjectFile = (file) => fs.readFileSync(path.join(projectDirectory, file), "utf8");

function runExpoTool(tool, ...args) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

function findPermissions(manifest, isRemoved = false) {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => tag.match(/android:name="([^"]+)"/)[1]);
}

beforeAll(() => {
  for (const entry of ["app.json", "package.json", "assets", "modules", "plugins"]) {
    fs.cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  const modulesLink = path.join(projectDirectory, "node_modules");
  fs.symlinkSync(path.resolve("node_modules"), modulesLink, "junction");
  runExpoTool("cli", "prebuild", "--no-install");
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe("Android", () => {
  const readManifest = (buildType) =>
    readProjectFile(`android/app/src/${buildType}/AndroidManifest.xml`);

  it("declares no permission in the main manifest", () => {
    expect(findPermissions(readManifest("main"))).toEqual([]);
  });

  it("removes every permission that a linked library declares", () => {
    const { modules } = JSON.parse(
      runExpoTool("autolinking", "resolve", "--platform", "android", "--json"),
    );
    const packageNames = [
      ...modules.map(({ packageName }) => packageName),
      ...Object.keys(packageJson.dependencies),
    ];
    const libraryPermissions = packageNames
      .flatMap((name) => [`node_modules/${name}`, `node_modules/expo/node_modules/${name}`])
      .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
      .filter(fs.existsSync)
      .flatMap((file) => findPermissions(fs.readFileSync(file, "utf8")));

    expect(libraryPermissions).toContain("android.permission.VIBRATE");
    expect(findPermissions(readManifest("main"), true)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it.each(["debug", "debugOptimized"])("lets a %s build reach Metro", (buildType) => {
    expect(findPermissions(readManifest(buildType))).toContain("android.permission.INTERNET");
  });

  it.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:enableOnBackInvokedCallback="false"',
    'android:name="expo.modules.updates.ENABLED" android:value="false"',
  ])("sets %s", (attribute) => {
    expect(readManifest("main")).toContain(attribute);
  });

  it.each(["cloud-backup", "device-transfer"])("excludes the app's files from %s", (tag) => {
    const rules = readProjectFile("android/app/src/main/res/xml/data_extraction_rules.xml");
    expect(rules.split(`${tag}>`)[1]).toContain('<exclude domain="file" path="." />');
  });

  it("labels the icon Care Record", () => {
    expect(readProjectFile("android/app/src/main/res/values/strings.xml")).toContain(
      '<string name="app_name">Care Record</string>',
    );
  });

  it("has a monochrome icon", () => {
    expect(readProjectFile("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain(
      "<monochrome",
    );
  });
});

describe("iOS", () => {
  const readInfoPlist = () => readProjectFile("ios/ParamedicCaseCard/Info.plist");

  it("has no usage description", () => {
    expect(readInfoPlist()).not.toContain("UsageDescription");
  });

  it("labels the icon Care Record", () => {
    expect(readInfoPlist()).toMatch(/CFBundleDisplayName<\/key>\s*<string>Care Record</);
  });

  it("links the backup exclusion module", () => {
    expect(runExpoTool("autolinking", "resolve", "--platform", "apple", "--json")).toContain(
      "BackupExclusionModule",
    );
  });
});

it("depends on no update, analytics or crash-reporting package", () => {
  const lockedPackages = Object.keys(JSON.parse(fs.readFileSync("package-lock.json")).packages);
  const pattern = /expo-updates|expo-insights|analytics|sentry|firebase|bugsnag|amplitude/;
  expect(lockedPackages.filter((name) => pattern.test(name))).toEqual([]);
});
