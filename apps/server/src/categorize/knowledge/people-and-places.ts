export const REGIONS = `AL, AK, AZ, AR, CA, CO, CT, DE, DC, FL, GA, HI, ID, IL, IN, IA, KS, KY, LA, ME, MD, MA, MI, MN, MS, MO, MT,
  NE, NV, NH, NJ, NM, NY, NC, ND, OH, OK, OR, PA, PR, RI, SC, SD, TN, TX, UT, VT, VA, WA, WV, WI, WY,
  AB, BC, MB, NB, NL, NS, NT, NU, ON, PE, QC, PQ, SK, YT`;

/** Regions that are also words: these end a description only after a known city, or as its very last word. */
export const WORDLIKE_REGIONS = `CO, DE, ID, IN, ON, OR`;

/** What may follow the region. */
export const TRAILERS = `US, USA, CAN, CANADA, CARD, DATE, USD, CAD, APPLE, GOOGLE, PAY`;

/** A one-word town is found by the region after it, so this needs only large cities and names of several words. */
export const CITIES = `New York, New York City, Brooklyn, Bronx, Long Island City, Staten Island, Los Angeles, Chicago, Houston, Phoenix,
  Philadelphia, San Antonio, San Diego, Dallas, San Jose, Austin, Jacksonville, Fort Worth, Columbus, Charlotte, San Francisco,
  San Francisc, San Fran, Indianapolis, Seattle, Denver, Washington, Boston, El Paso, Nashville, Detroit, Oklahoma City, Portland, Las Vegas,
  Memphis, Louisville, Baltimore, Milwaukee, Albuquerque, Tucson, Fresno, Sacramento, Kansas City, Atlanta, Omaha, Colorado Springs,
  Raleigh, Miami, Miami Beach, Long Beach, Virginia Beach, Oakland, Minneapolis, Tulsa, Tampa, New Orleans, Cleveland, Honolulu,
  Anaheim, Orlando, Pittsburgh, Cincinnati, St Louis, Saint Louis, St Paul, Saint Paul, Salt Lake City, Boise, Boulder, Eugene,
  Baton Rouge, Grand Rapids, Des Moines, Little Rock, Sioux Falls, Ann Arbor, Jersey City, Corpus Christi, Chula Vista, Garden Grove,
  Garden City, Park City, Overland Park, College Park, College Station, State College, University Park, Oak Park, Menlo Park, Winter Park,
  Cedar Park, Palo Alto, Mountain View, Redwood City, Culver City, Daly City, Foster City, Beverly Hills, Huntington Beach, Newport Beach,
  Myrtle Beach, Palm Beach, West Palm Beach, Palm Springs, Silver Spring, Chapel Hill, Round Rock, Sugar Land, Green Bay, Iowa City,
  Cedar Rapids, Boca Raton, Coral Gables, Costa Mesa, Walnut Creek, Thousand Oaks, Elk Grove, Falls Church, White Plains, Cherry Hill,
  Winston Salem, Bowling Green, Federal Way, Toronto, Montreal, Vancouver, Calgary, Edmonton, Ottawa, Winnipeg, Quebec, Mississauga, Brampton,
  Halifax, Saskatoon, Regina, Burnaby, Gatineau, Laval, Longueuil, Sherbrooke, Kitchener, Markham, Oakville, Scarborough, Etobicoke,
  North York, Richmond Hill, Thunder Bay, Niagara Falls, Red Deer, Trois Rivieres, Sherwood Park, Medicine Hat, Grande Prairie`;

/** First words of a town's name. */
export const TOWN_PREFIXES = `San, Santa, Los, Las, El, La, New, Fort, Ft, St, Ste, Saint, Sainte, North, South, East, West, N, S, E, W,
  Mount, Mt, Port, Lake, Lac, Grand, Rancho`;

/** They tell a person from a business in "Transfer to …" and "Zelle to …". */
export const GIVEN_NAMES = `Aaron Adam Ahmed Aisha Alan Albert Alex Alexander Alexandre Alexis Ali Alice Alicia Allison Amanda Amber Amit Amy Ana Andre
  Andrea Andrew Angela Ann Anna Anne Annie Anthony Antoine Antonio Ashley Barbara Ben Benjamin Benoit Beth Betty Bob Brad Brandon Brenda Brian
  Brittany Bruce Caleb Cameron Camille Carl Carlos Carmen Carol Caroline Casey Catherine Chantal Charles Charlie Chen Cheryl Chloe Chris Christian
  Christina Christine Christopher Cindy Claire Claude Cody Connor Craig Cynthia Dan Dana Daniel Danielle Dave David Debbie Deborah Denis Denise Dennis Derek
  Diana Diane Diego Donald Donna Doug Dylan Ed Eduardo Edward Elena Elizabeth Ellen Emilie Emily Emma Eric Erica Erin Ethan Etienne Eva Evan Fatima
  Felix Fernando Francis Francisco Francois Frank Fred Gabriel Gabrielle Gary Genevieve George Gilles Gloria Grace Greg Guillaume Hannah Harpreet Harry Hassan
  Heather Helen Helene Henry Ian Isaac Isabel Isabelle Jack Jacob Jacques Jake James Jamie Jane Janet Jasmine Jason Javier Jean Jeff Jeffrey Jen Jennifer Jenny
  Jeremy Jerry Jesse Jessica Jill Jim Jimmy Joan Joe Joel John Jon Jonathan Jordan Jorge Jose Josee Joseph Josh Joshua Joyce Juan Judy Julia Julie Julien
  Justin Karen Kate Katherine Kathleen Kathy Katie Kayla Keith Kelly Ken Kenneth Kevin Kim Kimberly Kristen Kyle Larry Laura Lauren Leah Leo Liam Linda
  Lisa Logan Louis Louise Luc Lucas Lucie Lucy Luis Luke Madison Manon Manuel Marc Marco Marcus Margaret Maria Marie Mario Mark Martha Martin Mary Mathieu
  Matt Matthew Max Maxime Maya Megan Mei Melanie Melissa Michael Michel Michelle Miguel Mike Mohamed Mohammed Molly Monica Morgan Muhammad Nancy Natalie
  Nathalie Nathan Nicholas Nick Nicolas Nicole Nina Noah Nora Olivia Olivier Omar Oscar Pamela Pat Patricia Patrick Paul Paula Pedro Peter Philip Philippe Pierre
  Priya Rachel Rahul Raj Ray Raymond Rebecca Renee Ricardo Richard Rick Rob Robert Roberto Robin Roger Ron Ronald Rosa Rose Ross Roy Ruth Ryan Sam Samantha
  Samuel Sandra Sara Sarah Scott Sean Sebastien Shannon Sharon Shawn Simon Sofia Sophia Sophie Stephane Stephanie Stephen Steve Steven Susan Suzanne Sylvain
  Sylvie Tara Taylor Teresa Terry Thomas Tiffany Tim Timothy Tina Todd Tom Tony Tracy Travis Tyler Valerie Vanessa Veronique Victor Victoria Vincent Walter
  Wei Wendy William Yves Zach Zachary Zoe Mom Dad Maman Papa Mr Mrs Ms Mme`;
