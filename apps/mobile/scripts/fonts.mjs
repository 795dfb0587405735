// Cuts Inter and Ionicons down to what the app uses. `npm run fonts -- rocket` also adds the icon "rocket".
// To drop an icon, delete its line in glyphs.generated.json and run this again.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const inApp = (path) => new URL(`../${path}`, import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPHS_FILE = inApp('src/theme/glyphs.generated.json');

const span = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
// Other letters come from the system's font.
const LETTERS = `${span(0x20, 0x7e)}${span(0xa0, 0xff)}ŒœŸ\u202f–—‘’“”•…‹›€™←↑→↓−≈≤≥`;

async function writeSubsets(name, source, characters) {
  const font = await readFile(require.resolve(source));
  const subset = (targetFormat) => subsetFont(font, characters, { targetFormat, noLayoutClosure: true });
  await writeFile(inApp(`assets/fonts/${name}.ttf`), await subset('sfnt'));
  await writeFile(inApp(`public/fonts/${name}.woff2`), await subset('woff2'));
}

const known = require(`${ICONS}/glyphmaps/Ionicons.json`);
const names = [...Object.keys(JSON.parse(await readFile(GLYPHS_FILE, 'utf8'))), ...process.argv.slice(2)];
const unknown = names.filter((name) => !known[name]);
if (unknown.length > 0) throw new Error(`Ionicons has no icon named ${unknown.join(', ')}.`);

const glyphs = Object.fromEntries(names.sort().map((name) => [name, known[name]]));
await writeFile(GLYPHS_FILE, `${JSON.stringify(glyphs, null, 2)}\n`);
await writeSubsets('Ionicons', `${ICONS}/Fonts/Ionicons.ttf`, String.fromCodePoint(...Object.values(glyphs)));
for (const [weight, name] of [
  [400, 'Regular'],
  [600, 'SemiBold'],
  [800, 'ExtraBold'],
]) {
  const style = `${weight}${name}`;
  await writeSubsets(`Inter${name}`, `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`, LETTERS);
}
