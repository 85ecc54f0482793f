import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/native');
export const APPLICATION_ID = 'app.daybird';
export const FONT_DIRECTORY = 'src/assets/generated/fonts';
export const SOUND_DIRECTORY = 'src/assets/sounds/raw';

/** Attributes by their own names, and child elements always as arrays. */
export interface XmlElement {
  [name: string]: string | XmlElement[] | undefined;
}

export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function getAppVersion(): string {
  return JSON.parse(readText('package.json')).version;
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Throws when `xml` is not well-formed. `sourceName` is for that message. */
export function parseXml(xml: string, sourceName: string): XmlElement {
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { line, msg } = validation.err;
    throw new Error(`${sourceName}:${line}: ${msg}`);
  }
  return xmlParser.parse(xml);
}

export function readXml(filePath: string): XmlElement {
  return parseXml(readText(filePath), filePath);
}

/** Returns the elements at `elementPath`, such as `manifest/application`. */
export function findElements(
  root: XmlElement,
  elementPath: string,
): XmlElement[] {
  return elementPath.split('/').reduce(
    (parents, name) =>
      parents.flatMap(parent => {
        const children = parent[name];
        return Array.isArray(children) ? children : [];
      }),
    [root],
  );
}

/** Returns standard output, and rejects when the command fails. */
export async function runCommand(
  command: string,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNative(cliArguments: string[]): Promise<string> {
  const cliPath = resolvePath('node_modules/.bin/react-native');
  return runCommand(cliPath, cliArguments);
}
