import { describe, expect, it } from 'vitest';
import { readAlone } from './testing/readings';

const keyOf = async (text: string) => (await readAlone(text)).payeeKey;

describe('a payee', () => {
  it.each([
    ['-SQ *BLUE BOTTLE #0412 OAKLAND CA', 'Blue Bottle'],
    ['-PURCHASE AUTHORIZED ON 11/16 DOE HARDWARE SAN RAFAEL CA S3841 CARD 4417', 'Doe Hardware'],
    ['-AMZN Mktp US*2K4LM9XQ1', 'Amazon'],
    ['-PAYPAL *ZORBEX 4029357733 CA', 'Zorbex'],
    ['-Point of Sale - Interac RETAIL PURCHASE 630714882051 FARM BOY #27', 'Farm Boy'],
    ['-[PR]DOE BAKERY GUELPH ON', 'Doe Bakery'],
    ['-Achat /CAFÉ DES ARTS', 'Café des Arts'],
    ["-Achat /BISTRO DE L'ANSE", "Bistro de L'Anse"],
    ['-Paiement facture /VILLE DE LAVAL', 'Ville de Laval'],
    ["-Frais fixes d'utilisation", 'Frais fixes d’utilisation'],
    ['-MOBILE VET CLINIC', 'Mobile Vet Clinic'],
    ['-Zelle payment to Jo Doe for "house"; Conf# sy9is9jry', 'Jo Doe'],
    ['+ZORBEX INC DES:PAYROLL ID:0042 INDN:JO DOE CO ID:XXXXX56669 PPD', 'Zorbex'],
    ['+WIRE TYPE:WIRE IN DATE:261028 TIME:0512 ET TRN:2026 ORIG:ZORBEX MEDIA ID:77', 'Zorbex Media'],
    ['+Card Credit Cash App*Cash Out 4829 Oakland CA', 'Cash App'],
    ['-Online Transfer to SAV ...4444 transaction#: 21873310', 'Online Transfer to SAV 4444'],
    ['-MONTHLY SERVICE FEE', 'Monthly Service Fee'],
    ['-CHEQUE 104', 'Cheque 104'],
    ['-BKOFAMERICA ATM 11/21 #000004417 WITHDRWL NORTH HILLS RALEIGH NC', 'ATM Withdrawal'],
    ['+Allocation canadienne pour enfants /CANADA', 'Allocation canadienne pour enfants Canada'],
    ['+Paie /CISSS DE LAVAL', 'CISSS de Laval'],
    ['-PURCHASE AUTHORIZED ON 03/14 SMALLFRY PORTLAND OR S300000000000002 CARD 1111', 'Smallfry'],
    ['-PURCHASE AUTHORIZED ON 03/14 DOE LIQUOR QUARTZ HILL CA P00300000000000002 CARD 1111', 'Doe Liquor'],
    ['-PURCHASE AUTHORIZED ON 03/14 CAFE DOE HUNTINGTON PA CA S300000000000002 CARD 1111', 'Cafe Doe'],
    ['-PURCHASE AUTHORIZED ON 03/14 ZORBEX HTTPSZORBEX.C CA S300000000000002 CARD 1111', 'Zorbex'],
    ['-PURCHASE AUTHORIZED ON 03/14 VENMO* Visa Direct NY S300000000000001 CARD 1111', 'Venmo'],
    ['-PURCHASE AUTHORIZED ON 03/14 IN *ZORBEX 646-5550100 NY S300000000000001 CARD 1111', 'Zorbex'],
    ['-PAYPAL INST XFER 260314 ZORBEX JO A DOE', 'Zorbex'],
    ['+VENMO CASHOUT 260314 1024361880000 JO DOE', 'Venmo'],
    ['+ATM CASH DEPOSIT ON 05/22 340 F St Dayton OH 0000798 ATM ID 0179C CARD 1111', 'ATM Deposit'],
    ['-OVERDRAFT FEE FOR A TRANSACTION POSTED ON 01/25 $6.48 ZORBEX', 'Overdraft Fee'],
    ['-ONLINE TRANSFER TO DOE J EVERYDAY CHECKING XXXXXX4667 REF #IBQWERTYUA ON 01/10/26', 'Doe J'],
    ['+WT FED#00975 OAK BANK /ORG=JO DOE SRF# S0622632B6C301', 'Jo Doe'],
    ['-Chase QuickPay Electronic Transfer 5328711437 to Jo Doe', 'Jo Doe'],
    ['-E-TRANSFER SENT INFO@EXAMPLE.CA SQ3JPS', 'info@example.ca'],
    ['-E-TRANSFER SENT JOHN WALKER', 'John Walker'],
    ['+E-TRANSFER RECEIVED JOHN CAMPBELL', 'John Campbell'],
    ['-e-Transfer sent to Dale Hrycak', 'Dale Hrycak'],
    ['-Zelle to Jo June', 'Jo June'],
    ['-CAPE MAY DINER', 'Cape May Diner'],
    ['-Retrait au GA', 'Retrait au GA'],
    ['+RETURNED ITEM ZORBEX', 'Zorbex'],
    ['-DOE DINER PONTE VEDRA FL', 'Doe Diner'],
    ['-DOE AND ROE FAMILY DENTISDAYTON       OH', 'Doe and Roe Family Dentis'],
    ['-DOE DINER                SAN FRANCISCOCA', 'Doe Diner'],
    ['-4TE*ZORBEX', 'Zorbex'],
    ['-OAK CITY OAK CITY 260314 3133 JO DOE', 'Oak City'],
    ['-H&M0257', 'H&M'],
    ['-A1 to B2', 'A1 to B2'],
    ['-1212 SANTA MONICA CA', '1212'],
    ['-12 SOUTH HOUSTON HUMBLE TX', 'South Houston'],
    ['-5TH AVENUE DELI', '5th Avenue Deli'],
    ['-ZRBXQ.COM/CHARGE 8775550100 CA', 'Zrbxq'],
    ['+PAYMENT - THANK YOU', 'Payment - Thank You'],
    ['-4471', '4471'],
    ['-寿司の店', '寿司の店'],
    ['-***', '***'],
  ])('%s is %s', async (text, payee) => expect((await readAlone(text)).payee).toBe(payee));
});

describe('a payee’s key', () => {
  it.each([
    ['-STARBUCKS STORE 10382 SEATTLE WA', '-POS DEBIT STARBUCKS #22'],
    ['-SQ *DOE BAKERY Dayton OH 11/13', '-DOE BAKERY #2'],
    ['-Zelle payment to Jo Doe JPM99c4k2m7p', '-ZELLE TO JO DOE ON 11/12 REF #RP0X'],
    ['-E-TRANSFER SENT JO DOE HUYDEN', '+E-TRANSFER RECEIVED JO DOE CAQWHZKT'],
    ['-E-TRANSFER SENT JO DOE KKT698', '-E-TRANSFER SENT JO DOE VMSGW2'],
    ['-E-TRANSFER SENT MIKE YKQHSU', '-E-TRANSFER SENT MIKE YN6TJJ'],
    ['-Zelle Transfer Conf# gutoylvoa; Jo Doe', '+Zelle Transfer Conf# 999blwhei; DOE, JO'],
    ['+Zelle payment from Jo Doe BACqwertyuio', '-Zelle payment to Jo Doe 21873310'],
    ['-ZORBEX INV-20391', '-ZORBEX INVOICE A20455'],
    ['-ZORBEX INV 20391', '-ZORBEX ORDER #77'],
    ['-ZORBEX MARCH DUES', '-ZORBEX MAY 2026'],
    ['-CAPITAL ONE CRCARDPMT 43KD8812ZP', '-CAPITAL ONE MOBILE PMT 708339809510431'],
  ])('is the same for %s and %s', async (a, b) => {
    expect(await keyOf(a)).toBeDefined();
    expect(await keyOf(a)).toBe(await keyOf(b));
  });

  it.each([
    ['-Zelle to Jo Doe', '-Zelle to Sam Doe'],
    ['-AMEX TRANSFER', '-DISCOVER TRANSFER'],
    ['-ZORBEX TRANSFER', '-QUUXLY TRANSFER'],
    ['-Transfer to Chase', '-Transfer to Tangerine'],
    ['-TRANSFER CHK XXXX2222', '-TRANSFER CHK XXXX3333'],
    ['-PAYPAL *ZORBEX', '-PAYPAL *QUUXLY'],
    ['-CAPITAL ONE CRCARDPMT', '-CAPITAL ONE TRANSFER'],
    ['-Transfer to CHK ...2222', '-Transfer to CHK ...3333'],
    ['-CAPITAL ONE CRCARDPMT', '-CAPITAL ONE AUTO LOAN PMT'],
    ['-E-TRANSFER SENT INFO@EXAMPLE.CA SQ3JPS', '-E-TRANSFER SENT INFO@EXAMPLE.ORG SQ3JPS'],
    ['-UBER *TRIP', '-UBER *EATS'],
  ])('differs for %s and %s', async (a, b) => expect(await keyOf(a)).not.toBe(await keyOf(b)));

  it.each([
    '-CHEQUE 104',
    '-USAA FUNDS TRANSFER DB',
    '-SEND E-TFR ***x7k',
    '-SEND E-TFR ***kfc',
    '-Interac e-Transfer® Out',
    '+MOBILE DEPOSIT',
    '-E-TRANSFER SENT DWDFEH',
    '-EMAIL TFR  C0VqZZgB',
    '-FUNDS TRANSFER DB',
    '+PAYROLL DEPOSIT',
    '+Payment Thank You-Mobile',
    '-ACH DEBIT SINGLE',
    '+TRANSFER FROM',
    '-VENMO PAYMENT 1042',
    '-ATM WITHDRAWAL MAIN ST',
    '-Internet Banking INTERNET TRANSFER 000000204817',
  ])('is absent for %s, which names no one', async (text) => expect(await keyOf(text)).toBeUndefined());
});
