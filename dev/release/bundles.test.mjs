// Exports the Hermes bundles that a release would ship.
import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { runExpo } from "../scripts/expo.mjs";

const API_URL = "https://api.porchnote.example";
const MAX_BYTECODE_BYTES = 5_600_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "porchnote-export-"));

const exportBundles = (apiUrl) =>
  runExpo(["export", "--source-maps", `--output-dir=${outputDirectory}`], {
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  });

const readOutput = (relativePath) =>
  readFileSync(path.join(outputDirectory, relativePath));

const getBundlePath = (platform) =>
  JSON.parse(readOutput("metadata.json")).fileMetadata[platform].bundle;

after(() => rmSync(outputDirectory, { recursive: true }));

test("a release refuses a missing API address", async () => {
  await assert.rejects(
    exportBundles(""),
    /requires an https:\/\/ EXPO_PUBLIC_API_URL/,
  );
});

test("a release refuses an API address without HTTPS", async () => {
  await assert.rejects(
    exportBundles("http://api.porchnote.example"),
    /requires an https:\/\/ EXPO_PUBLIC_API_URL/,
  );
});

describe("the exported bundles", () => {
  before(() => exportBundles(API_URL));

  for (const platform of ["ios", "android"]) {
    test(`${platform} holds no dev/ code`, () => {
      const { sources } = JSON.parse(
        readOutput(`${getBundlePath(platform)}.map`),
      );

      assert.ok(sources.includes("/App.js"));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|e2e)\//.test(source)),
        [],
      );
    });

    test(`${platform} is within the size budget`, (context) => {
      const byteCount = readOutput(getBundlePath(platform)).length;
      context.diagnostic(`${platform} bytecode: ${byteCount} bytes`);

      assert.ok(byteCount <= MAX_BYTECODE_BYTES);
    });

    test(`${platform} holds the API address`, () => {
      const bytecode = readOutput(getBundlePath(platform));

      assert.ok(bytecode.includes(API_URL));
    });

    test(`${platform} holds no test login`, () => {
      const bytecode = readOutput(getBundlePath(platform));

      assert.equal(bytecode.includes("open-house-demo"), false);
    });

    test(`${platform} holds NativeWind's compiled styles`, () => {
      const { sources, sourcesContent } = JSON.parse(
        readOutput(`${getBundlePath(platform)}.map`),
      );

      const index = sources.findIndex((source) =>
        source.endsWith(`/.cache/${platform}.js`),
      );

      assert.match(sourcesContent[index], /bg-accent/);
    });
  }
});
