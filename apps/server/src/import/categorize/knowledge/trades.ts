import type { ByCategory } from './codes';
import { FOOD_TRADES } from './trades/food';
import { HOME_TRADES } from './trades/home';
import { LIVING_TRADES } from './trades/living';

/** Words that say what a business does, wherever they stand in its name. Plurals and cut-off endings are found too. */
export const TRADES: ByCategory = {
  ...HOME_TRADES,
  ...FOOD_TRADES,
  ...LIVING_TRADES,
};

/** A shop's counter that outranks the shop: "Costco Gas". */
export const DEPARTMENTS = `gas, gas station, gas bar, gasoline, fuel, fuel center, essence, pharmacy, pharmacie,
  rx, optical, vision center, tire, tires, grocery, travel`;

/** Trade words that give way to any other in the same name: "Thai Cafe", "College Pizza". */
export const BROAD_TRADES = `cafe, garage, rest, lounge, kitchen, inn, travel, health, gas, storage, spa, college,
  university, school, court, foods, library, church, dairy, orchard, vintage, outlet, boutique, gift, gifts,
  breakfast, chinese, italian, mexican, japanese, korean, hospital, toyota, honda`;
