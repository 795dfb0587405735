export const REGIONS = `AL, AK, AZ, AR, CA, CO, CT, DE, DC, FL, GA, HI, ID, IL, IN, IA, KS, KY, LA, ME, MD, MA, MI,
  MN, MS, MO, MT, NE, NV, NH, NJ, NM, NY, NC, ND, OH, OK, OR, PA, PR, RI, SC, SD, TN, TX, UT, VT, VA, WA, WV, WI,
  WY, AB, BC, MB, NB, NL, NS, NT, NU, ON, PE, QC, PQ, SK, YT`;

/** Regions that are also words: these end a description only after a known city, or as its very last word. */
export const WORDLIKE_REGIONS = `CO, DE, ID, IN, ON, OR`;

/** What may follow the region. */
export const TRAILERS = `US, USA, CAN, CANADA, CARD, DATE, USD, CAD`;

/** A one-word town is found by the region after it, so this needs only large cities and names of several words. */
export const CITIES = `New York, New York City, Brooklyn, Bronx, Long Island City, Staten Island, Los Angeles,
  Chicago, Houston, Phoenix, Philadelphia, San Antonio, San Diego, Dallas, San Jose, Austin, Jacksonville,
  Fort Worth, Columbus, Charlotte, San Francisco, San Francisc, San Fran, Indianapolis, Seattle, Denver, Washington,
  Boston, El Paso, Nashville, Detroit, Oklahoma City, Portland, Las Vegas, Memphis, Louisville, Baltimore,
  Milwaukee, Albuquerque, Tucson, Fresno, Sacramento, Kansas City, Atlanta, Omaha, Colorado Springs, Raleigh, Miami,
  Miami Beach, Long Beach, Virginia Beach, Oakland, Minneapolis, Tulsa, Tampa, New Orleans, Cleveland, Honolulu,
  Anaheim, Orlando, Pittsburgh, Cincinnati, St Louis, Saint Louis, St Paul, Saint Paul, Salt Lake City, Boise,
  Boulder, Eugene, Baton Rouge, Grand Rapids, Des Moines, Little Rock, Sioux Falls, Ann Arbor, Jersey City,
  Corpus Christi, Chula Vista, Garden Grove, Garden City, Park City, Overland Park, College Park, College Station,
  State College, University Park, Oak Park, Menlo Park, Winter Park, Cedar Park, Palo Alto, Mountain View,
  Redwood City, Culver City, Daly City, Foster City, Beverly Hills, Huntington Beach, Newport Beach, Myrtle Beach,
  Palm Beach, West Palm Beach, Palm Springs, Silver Spring, Chapel Hill, Round Rock, Sugar Land, Green Bay,
  Iowa City, Cedar Rapids, Boca Raton, Coral Gables, Costa Mesa, Walnut Creek, Thousand Oaks, Elk Grove,
  Falls Church, White Plains, Cherry Hill, Winston Salem, Bowling Green, Federal Way, Toronto, Montreal, Vancouver,
  Calgary, Edmonton, Ottawa, Winnipeg, Quebec, Mississauga, Brampton, Halifax, Saskatoon, Regina, Burnaby, Gatineau,
  Laval, Longueuil, Sherbrooke, Kitchener, Markham, Oakville, Scarborough, Etobicoke, North York, Richmond Hill,
  Thunder Bay, Niagara Falls, Red Deer, Trois Rivieres, Sherwood Park, Medicine Hat, Grande Prairie`;

/** First words of a town's name. */
export const TOWN_PREFIXES = `San, Santa, Los, Las, El, La, New, Fort, Ft, St, Ste, Saint, Sainte, North, South,
  East, West, N, S, E, W, Mount, Mt, Port, Lake, Lac, Grand, Rancho`;

/** They tell a person from a business in "Transfer to …" and "Zelle to …". */
export const GIVEN_NAMES = `Aaron Abby Abdul Adam Adrian Adriana Ahmed Aisha Alain Alan Albert Alejandro Alex
  Alexander Alexandra Alexandre Alexis Ali Alice Alicia Allison Amanda Amber Amelia Amelie Amir Amit Amy Ana Ananya
  Andre Andrea Andrew Andy Angel Angela Anita Ann Anna Anne Annie Anthony Antoine Antonio April Arjun Arthur Ashley
  Audrey Barbara Ben Benjamin Benoit Bernard Beth Betty Bill Billy Blake Bob Bonnie Brad Brandon Brenda Brent Brett
  Brian Brianna Brittany Brooke Bruce Bryan Caleb Cameron Camille Carl Carla Carlos Carmen Carol Caroline Carolyn
  Carrie Casey Catherine Cathy Chad Chantal Charles Charlie Chelsea Chen Cheryl Chloe Chris Christian Christina
  Christine Christopher Cindy Claire Claude Cody Colin Connie Connor Courtney Craig Curtis Cynthia Dad Dale Dan Dana
  Daniel Danielle Danny Darnell Darren Dave David Dawn Dean Debbie Deborah Deepak Denis Denise Dennis Derek Deshawn
  Devin Devon Diana Diane Diego Dominic Dominique Donald Donna Dorothy Doug Drew Dustin Dylan Ed Eduardo Edward
  Elena Eli Elijah Elizabeth Ella Ellen Elodie Emilie Emily Emma Emmanuel Eric Erica Erik Erin Esther Ethan Etienne
  Eugene Eva Evan Fatima Felix Fernando Francis Francisco Francois Frank Fred Frederic Gabriel Gabrielle Gail Gary
  Genevieve George Gilles Gina Glenn Gloria Gordon Grace Greg Guillaume Gurpreet Hailey Hannah Harpreet Harry Hassan
  Heather Hector Helen Helene Henry Holly Hugo Ian Ibrahim Irene Isaac Isabel Isabelle Ivan Jack Jackie Jacob
  Jacques Jake Jamal James Jamie Jan Jane Janet Janice Jared Jasmine Jason Javier Jay Jean Jeff Jeffrey Jen Jenna
  Jennifer Jenny Jeremy Jermaine Jerry Jesse Jessica Jesus Jill Jim Jimmy Jin Joan Joanne Joe Joel Joey John Johnny
  Jon Jonathan Jordan Jorge Jose Josee Joseph Josh Joshua Joyce Juan Judy Julia Julie Julien Juliette Justin Kara
  Karen Karl Kate Katelyn Katherine Kathleen Kathy Katie Kayla Keisha Keith Kelly Kelsey Ken Kendra Kenneth Kevin
  Kim Kimberly Kiran Kristen Kristin Kurt Kyle Larry Latoya Laura Lauren Laurent Laurie Leah Lee Leo Leslie Liam
  Lily Linda Lindsay Lindsey Lisa Logan Lori Lorraine Louis Louise Luc Lucas Lucie Lucy Luis Luke Lynn Madison Malik
  Maman Manon Manuel Marc Marcel Marco Marcus Margaret Maria Marie Marilyn Mario Marisol Mark Martha Martin Mary
  Mason Mathieu Matt Matthew Maude Maureen Max Maxime Maya Megan Meghan Mei Melanie Melissa Mia Michael Michel
  Michelle Miguel Mike Miranda Mitchell Mme Mohamed Mohammed Molly Mom Monica Morgan Mr Mrs Ms Muhammad Nadia Nancy
  Naomi Natalie Nathalie Nathan Neil Nicholas Nick Nicolas Nicole Nikki Nina Noah Nora Norma Olivia Olivier Omar
  Oscar Owen Paige Pamela Papa Pascal Pat Patricia Patrick Paul Paula Pedro Peggy Peter Phil Philip Philippe Phillip
  Pierre Pooja Priya Rachel Rafael Rahul Raj Ralph Ramon Randy Ravi Ray Raymond Rebecca Regina Renata Renee Ricardo
  Richard Rick Rita Rob Robert Roberto Robin Rodney Roger Rohan Ron Ronald Rosa Rose Ross Roy Russell Ruth Ryan
  Sabrina Sally Sam Samantha Samuel Sandra Sanjay Sara Sarah Scott Sean Sebastien Serge Sergio Seth Shane Shannon
  Sharon Shawn Sheila Shirley Simon Sofia Sonia Sophia Sophie Stacy Stanley Stephane Stephanie Stephen Steve Steven
  Sue Sunil Susan Suzanne Sylvain Sylvie Tammy Tanya Tara Tasha Taylor Ted Teresa Terry Theo Theresa Thomas Tiffany
  Tim Timothy Tina Todd Tom Tony Tracy Travis Trevor Troy Tyler Valerie Vanessa Veronica Veronique Vicki Victor
  Victoria Vikram Vincent Vivian Walter Wanda Wayne Wei Wendy Will William Xavier Yan Yolanda Yusuf Yves Yvonne Zach
  Zachary Zoe`;
