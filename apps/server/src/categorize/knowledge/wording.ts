/*
 * The bank's own words around a counterparty's name, by what they tell. They are never part of a payee.
 * Phrases are separated by commas. Case, accents, spaces and punctuation do not matter, and the longest
 * phrase wins: "debit card" hides "card".
 */
export const WORDING = {
  /** Paid with a card at a merchant. */
  purchase: `purchase, purchases, purch, pur, pos, pos debit, pos deb, pos withdrawal, pos wd, point of sale,
    point of sale interac, retail purchase, debit card, debit crd, dbt crd, dbt card, db card, check card, check crd,
    chk card, chkcard, ckcd, card purchase, card transaction, card credit, recurring card, debit purchase, dbt purchase,
    visa debit, visa check card, visa purchase, visa dda pur, visa dda ref, dda purchase, dda purch, dda pur,
    mc debit, mastercard debit, debit mastercard, mc purchase, interac purchase, contactless, idp purchase, c idp,
    opos, fpos, apos, pin purchase, with pin, w pin, non pin, sig purchase, signature purchase, signature debit,
    digital card, mobile purchase, recurring payment authorized on, recur payment, aplpay, apple pay, google pay,
    gpay, gglpay, samsung pay, merchant purchase, card payment to, purchase with cash back, purchase w cash back,
    achat, achat interac, achat par carte, paiement direct, point de vente, carte de debit, visa debit retail`,
  payment: `payment, payments, paymnt, paymt, payme, paymen, pymt, pymts, pymnt, pmt, pmts, pmnt, payt, pyt, epay,
    epayment, epayments, epmt, e pymt, autopay, auto pymt, auto pmt, auto payment, autopmt, auto paymt, directpay,
    bill pay, bill payment, bill pmt, bill pymt, bill paymt, billpmt, bpy, bp pmt, web pay, webpayment, web pymt,
    online pay, online pmt, online pymt, ach pmt, mobile pmt, phone pay, retail pay, easypay, speedpay, ez pay,
    paiement, paiements, paiement facture, paiement de facture, paiem, pmt fact, facture, versement, versement sur`,
  thanks: `thank you, payment thank, thank yo, thanks, paiement merci, recu merci, paiement caisse, payment received,
    pymt received, pmt received, paiement recu, payment from, pmt from, directpay full balance, directpay minimum payment`,
  transfer: `transfer, transfers, transfr, transf, trnsfr, trnsfer, trnsf, trsf, trsfr, tsfr, trfr, trf, tfr, tf, xfer, xfr,
    xfers, tranfer, extrnltfr, ext trnsfr, ext trans, ext xfer, external transfer, externaltfr, webxfr, inst xfer,
    a2a, acct xfer, onlne trnsfr, funds transfer, fund transfer, funds tran, transfer dr, transfer cr, transfer in,
    transfer out, customer transfer, book transfer, internal transfer, eb to, eb from, internet withdrawal,
    internet deposit, online withdrawal, sweep, moneylink, br to br, cross border transfer, foreign exchange,
    currency exchange, currency conversion, fx conversion, overdraft protection, od protection, overdraft transfer,
    virement, virements, vir, transfert, virement entre folios, entre comptes, virement de fonds, conversion de devises`,
  /** Money sent between people: the row may name a person, a business or nobody. */
  peer: `zelle, zel, quickpay, quickpay with zelle, e transfer, e transfers, etrnsfr, e tfr, e trf, etransf, email trf,
    email trfs, email transfer, email money transfer, email money trf, emt, interac transfer, interac e transfer,
    free interac e transfer, virement interac, vir interac, virement par courriel, transfert interac, popmoney,
    pay anyone, pay friends, pay a friend, send money, money sent, person to person, wire, wire transfer,
    wire trans, wire type, wire in, wire out, fedwire, wt fed, incoming wire, outgoing wire, domestic wire, intl wire,
    international wire, international transfer, global money transfer, international money transfer, intl money transfer,
    virement international, virement bancaire, virement de fonds international, telegraphic transfer`,
  /** Services that hold a balance and also pay merchants. */
  wallet: `venmo, paypal, pypl, cash app, sqc, square cash, apple cash, facebook pay, meta pay, fbpay`,
  cashOut: `cash out, payout, payouts, instant pay, instant transfer, fast pay, express pay, visa direct,
    visa money transfer, money transfer authorized on, pmnt rcvd, earnings, original credit, mastercard send`,
  payroll: `payroll, payrll, payrol, pyrl, pyrll, payrl, prl, pr pymt, pr payment, pr dep, salary, salaries, sal pay,
    fed sal, fed salary, reg salary, wages, wage, paycheck, paycheque, net pay, pay pay, pay paie, dir dep, dirdep,
    direct dep, directdep, direct pay, dd payroll, quickbooks payroll, stipend, severance, vacation pay, holiday pay,
    commissions, honorarium, mil pay, military pay, paie, paye, depot de paie, depot paie, salaire, salaires, remuneration`,
  /** Alone it is pay only on money coming in. */
  pay: `pay`,
  directDeposit: `direct deposit, direct deposits, direct depos, direct deposi, depot direct, early pay, early pay day`,
  deposit: `deposit, deposits, dep, ach deposit, ach credit, ach cr, eft deposit, eft credit, electronic deposit,
    external deposit, preauthorized credit, preauth credit, credit memo, real time payment credit, rtp credit,
    real time transfer recd, depot, depot electronique, note de credit`,
  withdrawal: `withdrawal, withdrawals, withdraw, withdrwl, withdrl, wthdrl, wdrl, wd, wdl, retrait`,
  cash: `atm, abm, atm withdrawal, cash withdrawal, cash deposit, cash dep, automated banking machine, cash advance, cash adv,
    teller, counter credit, branch deposit, branch withdrawal, in branch, in a branch, bkofamerica atm, allpoint, cardtronics,
    au ga, guichet, guichet automatique, au comptoir, avance de fonds, avance d'argent, retrait gab, depot gab`,
  cheque: `check, cheque, cheques, chq, chque, share draft, draft, bank draft, e check, mobile deposit, mobile dep,
    remote deposit, remote online deposit, edeposit, deposit@mobile, bkofamerica mobile, check deposit, cashiers check,
    official check, money order, photo deposit, depot mobile, traite bancaire`,
  fee: `fee, fees, service charge, service chg, serv chg, svc chg, svc charge, service charges, finance charge, late charge,
    nsf charge, overdraft charge, overdraft item, od charge, surcharge, monthly plan, performance plan, premium plan,
    practical plan, plus plan, interest charge, interest charged, overlimit, frais, frais fixes, frais de service,
    frais mensuels, forfait mensuel, cotisation annuelle`,
  interest: `interest, int paid, int pd, int earned, int credit, intrst, dividend, dividends, divd, apy earned, apye,
    interet, interets, dividende, dividendes, ristourne`,
  reward: `cash back, cashback, reward, rewards, redemption, redeem, redeemed, cash reward, cashrewards, statement credit,
    stmt credit, stmt crdt, points credit, pay yourself back, travel credit, daily cash, thankyou points, bonus,
    remises en argent, remise en argent, bonidollars, recompense, recompenses, boni`,
  refund: `refund, refunds, refunded, rfnd, rfd, return, returns, merchandise credit, merchant credit, credit voucher,
    rebate, waiver, waived, chargeback credit, provisional credit, dispute, adjustment, adj, price adj, overpayment,
    discount, remboursement, remb, rembours, retour, remise de frais, rabais, ajustement`,
  reimbursement: `reimbursement, reimbursemt, reimburse, reimburs, reimb, reim, rmb, expense, expenses, exp reimb, exp rpt,
    exp pmt, expense report, travel pay, per diem, claim, claims, clm, claimpmt, hcclaimpmt, claim pmt, hdc,
    health dental claim, reclamation, reclamations, compte de depenses, remb depenses, remboursement de depenses`,
  /** An earlier row undone. */
  undone: `returned, return item, return of posted check, return check, returned check, returned cheque, ach return,
    payment return, return payment, pmt return, rtn, rtnd, retd, nsf, insufficient funds, dishonoured, dishonored,
    reversal, reversed, reverse, rvsl, rvrsl, rev, cancel, cancelled, canceled, cancellation, declined, expired,
    reclaim, reclaimed, recall, rejected, stop payment, chargeback, correction, error correction, annule, annulee, annulation,
    refuse, retourne, effet retourne, sans provision, provision insuffisante, renversement, contrepassation`,
  /** What follows is the account holder's name. */
  holder: `indn, ind name, indiv name`,
  /** What follows is an account's last digits. */
  ending: `ending in, ending, ending with, se terminant par`,
  /** Says nothing. */
  noise: `ach, ach debit, ach withdrawal, ach db, ach dr, ach web, ach transaction, eft, eft withdrawal, eft debit, aft,
    electronic funds transfer, electronic withdrawal, external withdrawal, auto withdrawal, direct debit, debit, debit memo,
    preauthorized, preauthorized debit, preauth, pre auth debit, preauthorised, pad, pap, misc payment, miscellaneous payment,
    msp, ppd, ccd, ctx, iat, ppd id, web id, tel id, ccd id, co id, orig id, ind id, id, des, desc, descr, desc date,
    entry descr, co entry descr, orig co name, co name, sec, trace, trn, ref, reference, conf, confirmation, transaction,
    type, date, memo, authorized on, authorized, recurring, sent, received, recd, rcvd, autodeposit, request fulfilled,
    req money, interac, internet banking, online banking, mobile banking, telephone banking, home banking,
    branch transaction, pending, www, https, accesd, accesd internet, envoye, recu, preautorise,
    prelevement, retrait direct, debit preautorise, paiement preautorise, bnf, orig, b/o`,
} as const;

/** The bank's only while more of its wording follows: "Mobile Payment", but not "Mobile Vet Clinic". */
export const LEAD_INS = `online, internet, mobile, web, auto, automatic, automated, automatique, scheduled, electronic,
  monthly, mensuel, instant, external, outgoing, incoming, domestic, international, intl, foreign, customer, money,
  regular, paid, send, receive, visa, card, credit, pin, signature, cash, bill, utility, non, item, one time, new,
  pc, td, rbc, bmo, cibc, wf, non wf, non chase`;

/** Between the bank's wording and a name. */
export const LINKS = `to, from, fr, frm, by, at, on, for, with, via, a, de, du, au, par, pour, sur, vers`;

/** Card processors and platforms that print their own mark before the merchant's name. */
export const PROCESSORS = {
  any: `mb, pp, py, pwp, wpy, ckc, cko, stripe, sumup, izettle, iz, zettle, clover, clv, ls, wl, bt, fs, dri, paddle, intuit pymt,
    pos pur, gosq com, in store`,
  dining: `tst, toast, toasttab, spo, chownow, olo, uep, snack, menufy, slice`,
  shopping: `sp, shopify sp, shoppay`,
  /** Most of Square's small sellers serve food, so it is the last guess. */
  maybeDining: `sq, squ`,
};

/** The bank's word for a kind of row, from a file's own column or a prefix such as "[PR]". */
export const BANK_TYPES = {
  purchase: `POS, SALE, PURCHASE, DEBIT_CARD, SPEND, PR, OP`,
  payment: `PAYMENT, LOAN_PMT, BILLPAY, REPEATPMT, OBP_OUT`,
  transfer: `XFER, ACCT_XFER, TRANSFER, TRFIN, TRFOUT, TRFINTF, TRFOUTTF`,
  peer: `QUICKPAY_DEBIT, QUICKPAY_CREDIT, CHASE_TO_PARTNERFI, PARTNERFI_TO_CHASE, WIRE_OUTGOING, WIRE_INCOMING,
    E_TRFIN, E_TRFOUT, P2P_SENT, P2P_RECEIVED`,
  directDeposit: `DIRECTDEP, DIRECT DEPOSIT`,
  deposit: `DEP, DEPOSIT, ACH_CREDIT, AFT_IN, DN`,
  cash: `ATM, CASH, ATM_DEPOSIT, IB`,
  cheque: `CHECK, CHECK_PAID, CHECK_DEPOSIT, CK`,
  fee: `FEE, SRVCHG, FEE_TRANSACTION, SC`,
  interest: `INT, DIV, INTEREST, IN`,
  reward: `CASHBACK`,
  refund: `RETURN, REFUND, REFUND_TRANSACTION`,
} as const;
