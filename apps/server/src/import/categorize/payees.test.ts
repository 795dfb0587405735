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
    ['+Card Credit Cash App*Cash Out 4829 Oakland CA', 'Card Credit Cash App Cash Out'],
    ['-Online Transfer to SAV ...4444 transaction#: 21873310', 'Online Transfer to SAV 4444'],
    ['-MONTHLY SERVICE FEE', 'Monthly Service Fee'],
    ['-CHEQUE 104', 'Cheque 104'],
    ['-BKOFAMERICA ATM 11/21 #000004417 WITHDRWL NORTH HILLS RALEIGH NC', 'ATM Withdrawal'],
    ['+Allocation canadienne pour enfants /CANADA', 'Allocation canadienne pour enfants Canada'],
    ['+Paie /CISSS DE LAVAL', 'CISSS de Laval'],
    ['-4471 0092', '4471 0092'],
    ['-寿司の店', '寿司の店'],
    ['-***', '***'],
  ])('%s is %s', async (text, payee) => expect((await readAlone(text)).payee).toBe(payee));
});

describe('a payee’s key', () => {
  it.each([
    ['-STARBUCKS STORE 10382 SEATTLE WA', '-POS DEBIT STARBUCKS #22'],
    ['-SQ *DOE BAKERY Dayton OH 11/13', '-DOE BAKERY #2'],
    ['-Zelle payment to Jo Doe JPM99c4k2m7p', '-ZELLE TO JO DOE ON 11/12 REF #RP0X'],
    ['-CAPITAL ONE CRCARDPMT 43KD8812ZP', '-CAPITAL ONE MOBILE PMT 708339809510431'],
  ])('is the same for %s and %s', async (a, b) => {
    expect(await keyOf(a)).toBeDefined();
    expect(await keyOf(a)).toBe(await keyOf(b));
  });

  it.each([
    ['-Zelle to Jo Doe', '-Zelle to Sam Doe'],
    ['-PAYPAL *ZORBEX', '-PAYPAL *QUUXLY'],
    ['-CAPITAL ONE CRCARDPMT', '-CAPITAL ONE TRANSFER'],
    ['-Transfer to CHK ...2222', '-Transfer to CHK ...3333'],
    ['-UBER *TRIP', '-UBER *EATS'],
  ])('differs for %s and %s', async (a, b) => expect(await keyOf(a)).not.toBe(await keyOf(b)));

  it.each([
    '-CHEQUE 104',
    '-SEND E-TFR ***x7k',
    '-Interac e-Transfer® Out',
    '+MOBILE DEPOSIT',
    '-VENMO PAYMENT 1042',
    '-ATM WITHDRAWAL MAIN ST',
    '-Internet Banking INTERNET TRANSFER 000000204817',
  ])('is absent for %s, which names no one', async (text) => expect(await keyOf(text)).toBeUndefined());
});
