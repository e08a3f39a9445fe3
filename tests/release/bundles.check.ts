import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';

/** `productText` is Arabic text of the product, which shows that the search can read the bundle's strings. */
const BUNDLES = [
  { directory: 'dist/app/_expo/static/js/ios', productText: 'كلمة المرور' },
  { directory: 'dist/app/_expo/static/js/android', productText: 'كلمة المرور' },
  { directory: 'server/dist', productText: 'هذه الصفحة غير متاحة' },
];

function listStandInNames() {
  return readdirSync('dev/standIns', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join('dev/standIns', path), 'utf8'))
    .flatMap((source) => source.match(/(?<=export (class|function) )\w*(Fake|Memory)\w+/g) ?? []);
}

const DEV_TEXTS = [
  ...listStandInNames(),
  TEST_PASSWORD,
  ...Object.values(TEST_LOGINS).flatMap(({ name, mobile }) => [name, mobile.replace('+20', '')]),
  '/dev/verification-codes',
  '/dev/clock',
  'development-token-secret',
  'dosseh_dev',
];

/** Hermes stores a string that has a non-ASCII character as UTF-16, and esbuild escapes such characters. */
function listEncodings(text) {
  const escapeCharacter = (character) =>
    `\\u${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
  return [text, Buffer.from(text, 'utf16le'), text.replace(/\P{ASCII}/gu, escapeCharacter)];
}

function filterContainedTexts(directory, texts) {
  if (!existsSync(directory)) throw new Error(`${directory} is missing. Run "npm run build" first.`);
  const bundle = Buffer.concat(readdirSync(directory).map((name) => readFileSync(join(directory, name))));
  return texts.filter((text) => listEncodings(text).some((encoding) => bundle.includes(encoding)));
}

it('knows the stand-ins of the app and of the server', () => {
  expect(DEV_TEXTS).toEqual(
    expect.arrayContaining(['FakeSecureStore', 'FakeWhatsAppGateway', 'createMemoryDatabase']),
  );
});

describe.each(BUNDLES)('$directory', ({ directory, productText }) => {
  it("holds the product's text", () => {
    expect(filterContainedTexts(directory, ['/sync/push', productText])).toHaveLength(2);
  });

  it('holds no stand-in, test login or development route', () => {
    expect(filterContainedTexts(directory, DEV_TEXTS)).toEqual([]);
  });
});
