import type { ByCategory } from './codes';

/** Merchants whose name is an ordinary word or surname: they count only at the start, and a trade word outranks them. */
export const COMMON_NAMES: ByCategory = {
  bills: `Bell, Shaw, Google, Ring, Visible, Dish, Charter, Reliant, Dominion, Virgin`,
  groceries: `Metro, Giant, Acme, Smith's, Fry's, Shaw's, Tops, Weis, Cub, Lucky, Superstore, Independent, Dominion,
    Factor, Sam's, BJ's, Martin's, Jewel, Stater`,
  dining: `Sonic, Moe's, Joey, Cora, Levy, Ritual`,
  transport: `Marathon, Pilot, Love's, Gulf, 76, Irving, Pioneer, Sinclair, Holiday, Hess, Enterprise, Budget,
    Alamo, Thrifty, Lime, Bird, Curb, O'Reilly, Compass, Toyota, Honda, Ford, Chevrolet, Nissan, Subaru, Hyundai,
    Kia, Mazda, BMW, Audi, Volkswagen, Lexus, Jeep, Murphy, Clark, Getty, Lukoil, TA`,
  health: `Shoppers, Quest, Crunch, Hims, Calm, Curves`,
  shopping: `Gap, Indigo, Mark's, Roots, Burlington, Wish, HP, Sony, Lego, Hudson, Paradies, Dick's, Ace, AE,
    Article, Away`,
  leisure: `Delta, United, Southwest, Alaska, Spirit, Porter, Steam, Regal, Max, Hinge, Medium, Pandora, Carnival,
    Courtyard, Universal, Omni, Hampton, Fairfield, EA, Frontier`,
};
