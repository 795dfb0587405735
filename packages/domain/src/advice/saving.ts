// Where the household stands: what it kept, and what a month costs it.
import { regularsAround, surplusIn } from '../rate/regular';
import { keptOf, monthTotals, periodTotals } from '../rate/totals';
import { lacksPay } from './gaps';
import { usualFigure, type AdviceRule } from './finances';

const LEAST_KEPT_CENTS = 2500;
const FEWEST_MONTHS_FOR_A_HABIT = 3;

const keptInMonth: AdviceRule = (finances) => {
  const { ledger, today, month, usual, pointCents, format, say, dollars, during } = finances;
  const totals = monthTotals(ledger, month);
  // Income that comes in lumps has lean months to pay for. A rent that slipped, or a share of it that came
  // early, is next month's money.
  const isFlattered = regularsAround(ledger, month, { today }).some((regular) =>
    regular.kind === 'bill'
      ? surplusIn(regular, month) < 0
      : regular.kind === 'deposit' && surplusIn(regular, month) > 0,
  );
  if (!usual.isSteady || isFlattered || keptOf(totals) < LEAST_KEPT_CENTS) return [];
  const figure = finances.figure({ period: month, isMoneyIn: true });
  const [amount, rate] = [`${dollars(figure)} ${during(month)}`, format.percent(totals.rate)];
  return [
    {
      effectCents: pointCents * 2,
      metricRef: 'month',
      figures: [figure],
      title: say('Move what you kept to savings', 'Épargnez ce que vous avez gardé'),
      body: say(
        `You kept ${amount}, or ${rate}. Move what still sits in checking: that won’t lower your rate.`,
        `Vous avez gardé ${amount}, soit ${rate}. Virez ce qui dort au compte chèques\u00a0: votre taux ne baissera pas.`,
      ),
    },
  ];
};

const keptInSpan: AdviceRule = (finances) => {
  const { ledger, span, monthCount, pointCents, format, say, dollars, during } = finances;
  const totals = periodTotals(ledger, span);
  const keptCents = keptOf(totals);
  const figure = finances.figure({ period: span, isMoneyIn: keptCents > 0 || undefined });
  const [amount, when, rate] = [dollars(figure), during(span), format.percent(totals.rate)];
  if (figure.cents < LEAST_KEPT_CENTS) return [];
  if (keptCents < 0) {
    return [
      {
        effectCents: figure.cents / monthCount,
        metricRef: 'shortfall',
        figures: [figure],
        title: say('More went out than came in', 'Plus de sorties que d’entrées'),
        body: say(
          `You spent ${amount} more than your income ${when}. Start with a plan in Budget for your largest category.`,
          `Vous avez dépensé ${amount} de plus que vos revenus ${when}. Commencez par un budget pour votre plus grosse catégorie.`,
        ),
      },
    ];
  }
  if (monthCount < FEWEST_MONTHS_FOR_A_HABIT) return [];
  return [
    {
      effectCents: pointCents,
      metricRef: 'span',
      figures: [figure],
      title: say('Save first, as money comes in', 'Épargnez dès que l’argent entre'),
      body: say(
        `You kept ${amount} ${when}, or ${rate}. Send a set share of each deposit to savings, before it can be spent.`,
        `Vous avez gardé ${amount} ${when}, soit ${rate}. Virez une part fixe de chaque dépôt à l’épargne, avant de dépenser.`,
      ),
    },
  ];
};

export const kept: AdviceRule = (finances) =>
  lacksPay(finances) || periodTotals(finances.ledger, finances.span).rate === null
    ? []
    : [...keptInMonth(finances), ...keptInSpan(finances)];

export const cushion: AdviceRule = (finances) => {
  const { usual, pointCents, say, dollars } = finances;
  const figure = usual.months.length > 1 && !lacksPay(finances) && usualFigure(finances);
  if (!figure || figure.cents <= 0) return [];
  const step = usual.isSteady
    ? say(
        'Keep three such months in savings for a surprise.',
        'Gardez trois de ces mois en réserve pour les imprévus.',
      )
    : say(
        'As your income varies, keep six such months in savings.',
        'Comme vos revenus varient, gardez six de ces mois en réserve.',
      );
  const cost = say(
    `A usual month costs you ${dollars(figure)}.`,
    `Un mois habituel vous coûte ${dollars(figure)}.`,
  );
  const title = say('Check your emergency fund', 'Vérifiez votre fonds d’urgence');
  return [{ effectCents: pointCents / 2, figures: [figure], title, body: `${cost} ${step}` }];
};

export const onePoint: AdviceRule = (finances) => {
  const { span, monthCount, pointCents, say, dollars, during } = finances;
  if (pointCents < 100 || !finances.points(pointCents * monthCount, span) || lacksPay(finances)) return [];
  const income = finances.figure({ period: span, place: 'income', isMoneyIn: true });
  const point = finances.figure(
    income.rows,
    say('One point, each month', 'Un point, chaque mois'),
    monthCount * 100,
  );
  return [
    {
      effectCents: 0,
      figures: [income, point],
      title: say('Aim for one more point', 'Visez un point de plus'),
      body: say(
        `With ${dollars(income)} of income ${during(span)}, it takes spending ${dollars(point)} less a month. Pick one cost of that size to drop.`,
        `Avec ${dollars(income)} de revenus ${during(span)}, il suffit de dépenser ${dollars(point)} de moins par mois. Choisissez quoi couper.`,
      ),
    },
  ];
};
