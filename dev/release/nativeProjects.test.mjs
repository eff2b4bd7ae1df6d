// Generates the iOS and Android projects from app.json. This needs neither platform's SDK.
import assert from "node:assert/strict";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import { runExpo } from "../scripts/expo.mjs";
import { ROOT_DIRECTORY } from "../scripts/paths.mjs";

const PROJECT_FILES = ["package.json", "app.json", "assets", "plugins"];
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const ANDROID_RESOURCES = "android/app/src/main/res";
const IOS_INFO_PLIST = "ios/Porchnote/Info.plist";
const IOS_IMAGES = "ios/Porchnote/Images.xcassets";

const projectDirectory = mkdtempSync(
  path.join(tmpdir(), "porchnote-prebuild-"),
);
const readFile = (relativePath) =>
  readFileSync(path.join(projectDirectory, relativePath), "utf8");
const hasFile = (relativePath) =>
  existsSync(path.join(projectDirectory, relativePath));

before(async () => {
  for (const name of PROJECT_FILES) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  await runExpo(["prebuild", projectDirectory, "--no-install"]);
});

after(() => rmSync(projectDirectory, { recursive: true }));

test("iOS has the bundle identifier", () => {
  assert.match(
    readFile("ios/Porchnote.xcodeproj/project.pbxproj"),
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.porchnote"?;/,
  );
});

test("Android has the application id", () => {
  assert.match(
    readFile("android/app/build.gradle"),
    /applicationId 'app\.porchnote'/,
  );
});

test("iOS has the icon", () => {
  assert.ok(
    hasFile(`${IOS_IMAGES}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`),
  );
});

test("Android has the adaptive icon", () => {
  assert.match(
    readFile(`${ANDROID_RESOURCES}/values/colors.xml`),
    /"iconBackground">#087F5B</,
  );
  assert.ok(
    hasFile(`${ANDROID_RESOURCES}/mipmap-xxhdpi/ic_launcher_monochrome.webp`),
  );
});

test("iOS has the splash image", () => {
  assert.ok(hasFile(`${IOS_IMAGES}/SplashScreenLogo.imageset/image@3x.png`));
});

test("Android has the splash image", () => {
  assert.match(
    readFile(`${ANDROID_RESOURCES}/values/styles.xml`),
    /"windowSplashScreenAnimatedIcon">@drawable\/splashscreen_logo</,
  );
});

test("Android stays light when the phone is in dark mode", () => {
  assert.match(
    readFile(`${ANDROID_RESOURCES}/values/strings.xml`),
    /"expo_system_ui_user_interface_style"[^>]*>light</,
  );
});

test("iOS opens porchnote:// links", () => {
  assert.match(
    readFile(IOS_INFO_PLIST),
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>porchnote</,
  );
});

test("Android opens porchnote:// links", () => {
  assert.match(
    readFile(ANDROID_MANIFEST),
    /<data android:scheme="porchnote"\/>/,
  );
});

test("Android's storage limit is raised", () => {
  assert.match(
    readFile("android/gradle.properties"),
    /^AsyncStorage_db_size_in_MB=256$/m,
  );
});

test("iOS explains each permission and asks for no other", () => {
  const matches = readFile(IOS_INFO_PLIST).matchAll(
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g,
  );
  const descriptions = Object.fromEntries(
    Array.from(matches, ([, name, text]) => [name, text]),
  );
  // expo-dev-client removes its own entry from a release build.
  delete descriptions.LocalNetwork;

  assert.deepEqual(descriptions, {
    Camera: "Porchnote uses the camera to photograph the homes you visit.",
    LocationWhenInUse:
      "Porchnote uses your location to show nearby homes and find the one you're visiting.",
    PhotoLibrary: "Porchnote adds the photos you choose to your visits.",
  });
});

test("Android asks only for the permissions that the app uses", () => {
  const matches = readFile(ANDROID_MANIFEST).matchAll(
    /android\.permission\.(\w+)"(?!.*tools:node="remove")/g,
  );

  assert.deepEqual(
    Array.from(matches, ([, name]) => name),
    [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "INTERNET",
      "VIBRATE",
      // The picker's camera needs it on Android 9 and earlier.
      "WRITE_EXTERNAL_STORAGE",
    ],
  );
});
