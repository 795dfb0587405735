import type { ByCategory } from './codes';

/** Merchants whose name is an ordinary word or surname: they count only at the start, and a trade word outranks them. */
export const COMMON_NAMES: ByCategory = {
  bills: `Bell, Shaw, Google, Ring, Visible, Dish, Charter, Reliant, Dominion, Virgin, Spectrum, Optimum, Sprint,
    Notion, Slack, Zoom, Cox, Fizz, Spire, Rogers, Norton, Primus, Novus, Casella, Adobe, Arlo, Ting, Docker, Asana,
    Parallels, Astound, Fido`,
  groceries: `Metro, Giant, Acme, Smith's, Fry's, Shaw's, Tops, Weis, Cub, Lucky, Superstore, Independent, Dominion,
    Factor, Sam's, BJ's, Martin's, Jewel, Stater, Adonis, Avril, Maxi, Homeland, Pavilions, Vallarta, Cardenas,
    Sprouts, Commissary`,
  dining: `Sonic, Moe's, Joey, Cora, Levy, Ritual, Outback, Caviar, Seamless, Cava, Checkers, Milestones, Montana's`,
  transport: `Marathon, Pilot, Love's, Gulf, 76, Irving, Pioneer, Sinclair, Holiday, Hess, Enterprise, Budget,
    Alamo, Thrifty, Lime, Bird, Curb, O'Reilly, Compass, Ford, Kia, Audi, Jeep, Murphy, Clark, Getty, Lukoil, TA,
    Presto, Husky, Midas, NAPA, ORCA, Clipper, Speedway, Maverik, Firestone, Mavis, Divvy, OPUS, BART, MARTA`,
  health: `Shoppers, Quest, Crunch, Hims, Calm, Curves, Equinox, Brunet, Navarro, Ascension, Cerebral, Headway,
    Thorne, Whoop, Intermountain`,
  shopping: `Gap, Indigo, Mark's, Roots, Burlington, Wish, HP, Sony, Lego, Hudson, Paradies, Dick's, Ace, AE,
    Article, Away, Apple, Winners, Simons, Ross, Michaels, Dell, Quince, Atmosphere, Patagonia, Revolve,
    Reformation, Gilt, Minted, Reverb, Sweetwater, Hallmark, Hollister, Converse, Corsair, Backcountry, Goodwill,
    Chapters, Lulus, Saks, Archambault, Tanguay`,
  leisure: `Delta, United, Southwest, Alaska, Spirit, Porter, Steam, Regal, Max, Hinge, Medium, Pandora, Carnival,
    Courtyard, Universal, Omni, Hampton, Fairfield, EA, Frontier, Peacock, Crave, Nebula, Criterion, Venetian,
    Bellagio, Hopper, Blizzard, Tidal, Valve, Philo, Bumble, Kindle, Fairmont, Caesars, Wynn, Drury, Showtime,
    Tremblant, Kalahari, Emirates, Iberia, Gametime, Paramount`,
};
