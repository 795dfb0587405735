// Writes the categoriser's brand index from name-suggestion-index: npx tsx apps/server/scripts/extractBrands.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

interface Item {
  locationSet: { include?: unknown[] };
  tags: Record<string, string | undefined>;
}

const OUTPUT = new URL('../src/import/categorize/knowledge/brands.generated.json', import.meta.url);
const SHORTEST_NAME = 4;
/** The world, the Americas, and the two countries with their regions. */
const OUR_PLACES = /^(001|019|021|003|northern america|conus|us|ca)($|[-.])/i;

/** OpenStreetMap's kinds of place for each of our groups. The first that fits wins; other kinds are left out. */
const GROUPS: Record<string, RegExp> = {
  bank: /^brands\/amenity\/bank$/,
  loan: /^brands\/shop\/money_lender$/,
  insurance: /^brands\/office\/insurance$/,
  coffee: /^brands\/\w+\/(cafe|coffee|tea)$/,
  dining: /^brands\/\w+\/(restaurant|fast_food|ice_cream|pub|bar|bakery|pastry|deli)$/,
  transport:
    /^brands\/\w+\/(fuel|car|car_\w+|tyres|truck\w*|motorcycle\w*|charging_station|bicycle_rental)$|^operators\/amenity\/(parking|car_sharing)$|^transit\/route\//,
  groceries:
    /^brands\/shop\/(supermarket|convenience|wholesale|greengrocer|butcher|dairy|frozen_food|health_food|alcohol|wine|beverages|spices|chocolate|confectionery)$/,
  health:
    /^brands\/healthcare\/|\/(pharmacy|chemist|dentist|doctors|clinic|hospital|optician|hearing_aids|medical_supply|nutrition_supplements|massage|fitness_centre|hairdresser|beauty)$/,
  housing: /^brands\/craft\/(plumber|painter|electrician|cleaning)$|\/(storage_rental|pest_control)$/,
  bills: /^brands\/shop\/(mobile_phone|telecommunication|gas)$|^operators\/power\/line$/,
  leisure: /^brands\/(tourism|leisure)\/|^brands\/\w+\/(cinema|casino|travel_agency|ticket)$/,
  other:
    /^brands\/\w+\/(laundry|dry_cleaning|copyshop|veterinary|animal_boarding|childcare|kindergarten|prep_school|post_office|tax_advisor)$/,
  shopping: /^brands\/shop\//,
};

const source = createRequire(import.meta.url).resolve('name-suggestion-index/dist/json/nsi.min.json');
const { nsi } = JSON.parse(readFileSync(source, 'utf8')) as { nsi: Record<string, { items: Item[] }> };

const isOurs = ({ locationSet }: Item): boolean =>
  (locationSet.include ?? []).some((place) => typeof place === 'string' && OUR_PLACES.test(place));
const isUsable = (name: string | undefined): name is string =>
  name !== undefined &&
  /^[\p{Script=Latin}\d '’&.!+-]+$/u.test(name) &&
  name.replace(/\P{L}/gu, '').length >= SHORTEST_NAME;

const taken = new Set<string>();
const index: Record<string, string[]> = {};
for (const [group, kinds] of Object.entries(GROUPS)) {
  const names = Object.entries(nsi)
    .filter(([kind]) => Object.values(GROUPS).find((pattern) => pattern.test(kind)) === kinds)
    .flatMap(([, { items }]) => items.filter(isOurs))
    .flatMap(({ tags }) => [
      tags.brand ?? tags.network ?? tags.operator,
      tags.name,
      tags['name:fr'],
      tags.alt_name,
    ])
    .filter(isUsable)
    .filter((name) => !taken.has(name) && taken.add(name));
  index[group] = names.sort();
}
writeFileSync(OUTPUT, `${JSON.stringify(index, null, 2)}\n`);
console.log(`${taken.size} names`);
