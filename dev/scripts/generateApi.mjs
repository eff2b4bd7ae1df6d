// Writes server/openapi.yaml and the app's zod schemas. With --check, fails if either is stale.
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { transformAsync } from "@babel/core";
import { generate } from "orval";
import { format } from "prettier";

import { ROOT_DIRECTORY } from "./paths.mjs";
import { runManagementCommand } from "./python.mjs";

const HEADER =
  "// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n";

// orval also declares each operation's parameters, body and response. The app needs only components.
const OPERATION_DECLARATION =
  /^export const \w+(List|Retrieve|Create|Update|Destroy)(Query|Path|Params|Body|Response)/;

const generateOpenApi = async () => {
  const args = ["spectacular", "--validate", "--fail-on-warn"];
  return (await runManagementCommand(args, { stripFinalNewline: false }))
    .stdout;
};

const generateTypeScript = async (openApi) => {
  const directory = await mkdtemp(path.join(tmpdir(), "porchnote-api-"));
  const input = path.join(directory, "openapi.yaml");
  const target = path.join(directory, "schemas.ts");
  await writeFile(input, openApi);
  await generate({
    input,
    output: {
      target,
      client: "zod",
      override: {
        header: false,
        zod: { version: 4, generateReusableSchemas: true },
      },
    },
  });
  const source = await readFile(target, "utf8");
  await rm(directory, { recursive: true });
  return source;
};

const convertToJavaScript = async (source) => {
  const { code } = await transformAsync(source, {
    filename: "schemas.ts",
    configFile: false,
    comments: false,
    presets: ["@babel/preset-typescript"],
  });
  const componentCode = code
    .split(/^(?=export const )/m)
    .filter((declaration) => !OPERATION_DECLARATION.test(declaration))
    .join("")
    .replaceAll(
      /^export const ([A-Z]\w+)/gm,
      "\n/** @typedef {zod.infer<typeof $1>} $1 */\n$&",
    );
  return format(HEADER + componentCode, { parser: "babel" });
};

const openApi = await generateOpenApi();
const contentsByPath = {
  "server/openapi.yaml": openApi,
  "src/api/generated/schemas.js": await convertToJavaScript(
    await generateTypeScript(openApi),
  ),
};

for (const [relativePath, contents] of Object.entries(contentsByPath)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!process.argv.includes("--check")) {
    await writeFile(filePath, contents);
  } else if ((await readFile(filePath, "utf8")) !== contents) {
    console.error(`${relativePath} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
