import type { ByCategory } from '../codes';

export const OTHER_MERCHANTS: ByCategory = {
  other: `AARP, ABCmouse, ACLU, ActBlue, American Cancer Society, Amnesty International, ASPCA, Banfield, Blackbaud,
    BluePearl, Boy Scouts, Bright Horizons, Brightwheel=Brghtwhl, Brilliant.org, Camp Bow Wow, CanadaHelps,
    Canada Post=Postes Canada=CPC SCP, Canpar, Care.com, Cengage, Chegg, Chit Chats, Classy.org, Codecademy,
    Coinamatic, College Board, Common App, Compassion International, Course Hero, Coursera, CSC ServiceWorks,
    DataCamp, DHL, Doctors Without Borders, Dogtopia, Donorbox, DonorsChoose, edX, Every.org, Facebook Ads=FACEBK,
    FedEx, Feeding America, FreeTaxUSA, Girl Scouts, Givebutter, GiveDirectly, GiveWell, Goddard School, GoFundMe,
    Google Ads, Greenpeace, Heart & Stroke, Hercules Laundry, H&R Block, IdentoGO, iPostal1, IRCC, italki, IXL,
    Jackson Hewitt, Jostens, JustGiving, Kiddie Academy, KinderCare, Kiva.org, Kumon, Learning Care, LeetCode,
    LegalZoom, Lifetouch, Lillio, LINQ Connect, Macmillan Learning, Mathnasium, McGraw-Hill, Movember,
    MySchoolAccount, MySchoolBucks, Nature Conservancy, Network for Good, Notarize.com, NPR, Oxfam, Parchment,
    PayRange, Pearson Education, Pearson VUE, Pirate Ship, Pitney Bowes, Planning Center, Pluralsight, PostalAnnex,
    PostNet, Primrose School, Princeton Review, Procare, Prometric, Purolator, Pushpay, Quizlet,
    Red Cross=Croix-Rouge, RevTrak, Rinse.com, Rocket Lawyer, Rover.com, Samaritan's Purse, Save the Children,
    SchoolCafe, SchoolCash, SchoolPay, ShinePay, Shippo, ShipStation, SickKids, Sierra Club, Sittercity,
    Stallion Express, Stamps.com, St. Jude, Subsplash, Sylvan Learning, TaxAct, TaxSlayer, Tithe.ly,
    Tuition Express, TurboTax, Two Men and a Truck, Udacity, Udemy, UFile, UNICEF, United Way=Centraide,
    UPS Store=UPS Billing, UPS=The UPS Store, USCIS, USPS, UWorld, Vanco, VCA, Vetco, Vetsource, VFS Global,
    VitalChek, VitalSource, Wag Walking, WASH Laundry, WebAssign, Wikimedia, WinRed, World Vision,
    World Wildlife Fund, Wounded Warrior, Zeffy, ZenBusiness`,
};
