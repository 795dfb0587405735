/**
 * Where a bank's layout alone tells that some words are a reference, a holder or a memo, they are rewritten into
 * a form that says so: 0 is a code, ";" ends a name, and the holder follows "INDN:".
 */
const LAYOUTS: readonly [RegExp, string][] = [
  // "Conf# uwhuyabyv", "WEB ID: PAYPALSI77"
  [/\b((?:conf|confirmation|ref|srf|trn) ?#|(?:web|ppd|ccd|tel|co) id:) ?\w+/gi, '$1 0'],
  // Chase and the sender's bank: "Zelle payment from JO DOE BACqwertyuio"
  [/^(zelle .+) (?:BAC|COF|CTI|JPM|PNC|TDP|USB|WFC)\w{9}$/i, '$1'],
  // Bank of America: "Zelle Transfer Conf# 0; DOE, JO"
  [/(conf# 0; )([^,]+), ([^,]+)$/i, '$1$3 $2'],
  // RBC ends with six characters, never I or O. They may be a surname while the name is short and they read as one.
  [
    /^(E-TRANSFER (?:SENT|REQUEST FULFILLED))(?! TO ) (\S+ .+ |\S{10,} |.*(?=\S*(?:\d|[^AEUYH ]{3}|[JQVXZ][^AEUY ])\S*$))\b[^\WIO]{6}$/,
    '$1 $2',
  ],
  [
    /^((?:E-TRANSFER|e-Transfer) (?:RECEIVED|received|- AUTODEPOSIT|- Autodeposit)(?! FROM | from ) (?:\S+ .+|\S{10,})) CA\w{6}$/,
    '$1',
  ],
  // Wells Fargo: "VENMO CASHOUT 260314 1024361880 JO DOE", "PAYPAL INST XFER 260314 ZORBEX JO A DOE"
  [
    /^((?:venmo|paypal|cash app|apple cash) [a-z ]+ (?:(?:\d{4,6} +\S*|X{4,}|#)\d{3}\w*|\d{4,6} +.+?(?= +\S+ (?:\w )?\S+$))) +(?=\D+$)/i,
    '$1 INDN:',
  ],
  // "ONLINE TRANSFER TO DOE J EVERYDAY CHECKING"
  [/^(\w+ transfer (?:to|from) [a-z-]{2,} [a-z]) (?=\w{3})/i, '$1; '],
  // The change from a purchase, put aside: "Roundup *ZORBEX"
  [/^(round ?up) \*.*/i, '$1'],
  // Credit unions: "ZORBEX TYPE: PAYROLL CO: ZORBEX NAME: JO DOE"
  [/( CO: .*) NAME:/, '$1 INDN:'],
  // The company's name once more as the kind of row: "OAK CITY OAK CITY 260314"
  [/^(\S.{3,15}) \1(?= (\d|#|XXXX))/, '$1'],
  // "WT FED#0 A BANK /ORG=JO DOE", "WIRE TRANSFER VIA: A BANK A/C: JO DOE"
  [/ \/(?:org|bnf)=| a\/c: /i, ' BNF:'],
];

export function inCommonLayout(description: string): string {
  return LAYOUTS.reduce((text, layout) => text.replace(layout[0], layout[1]), description);
}
