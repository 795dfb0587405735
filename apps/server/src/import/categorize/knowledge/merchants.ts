import type { ByCategory } from './codes';
import { FOOD_MERCHANTS } from './merchants/food';
import { HEALTH_MERCHANTS } from './merchants/health';
import { HOME_MERCHANTS } from './merchants/home';
import { LEISURE_MERCHANTS } from './merchants/leisure';
import { OTHER_MERCHANTS } from './merchants/other';
import { SHOPPING_MERCHANTS } from './merchants/shopping';
import { TRANSPORT_MERCHANTS } from './merchants/transport';

/*
 * Merchants that the brand index lacks or that banks spell otherwise. `A=B=C` lists other spellings of A,
 * which is the name shown. These outrank the index.
 */
export const MERCHANTS: ByCategory = {
  ...HOME_MERCHANTS,
  ...FOOD_MERCHANTS,
  ...TRANSPORT_MERCHANTS,
  ...HEALTH_MERCHANTS,
  ...SHOPPING_MERCHANTS,
  ...LEISURE_MERCHANTS,
  ...OTHER_MERCHANTS,
};
