import { convert } from '../common/exchange';
import { openGoals } from '../goals/progress';
import { NAME_SLOT, type AdviceRule } from './finding';
import { easiestCut } from './levers';

const LONGEST_WAIT_MONTHS = 120;

/** The first goal, by priority, that the easiest cut would bring at least a month closer. */
export const goalSooner: AdviceRule = (scene) => {
  const { ledger, today, usual, say, dollars, category } = scene;
  const keptCents = usual?.keptCents ?? 0;
  const cut = easiestCut(scene);
  if (!cut || keptCents <= 0) return undefined;

  for (const { goal, leftCents: left } of openGoals(ledger)) {
    const { homeCurrency } = ledger.profile;
    const leftCents = convert(left, goal.currency, homeCurrency, today, ledger.rates) ?? 0;
    const months = Math.ceil(leftCents / keptCents);
    const sooner = Math.ceil(leftCents / (keptCents + cut.cents));
    if (sooner < 1 || sooner >= months || months > LONGEST_WAIT_MONTHS) continue;
    const [kept, less, name] = [dollars(keptCents), dollars(cut.cents), category(cut.categoryId)];
    return {
      effectCents: cut.cents * 2,
      metricRef: goal.id,
      name: goal.name,
      title: say(`Reach “${NAME_SLOT}” sooner`, `Atteindre «\u00a0${NAME_SLOT}\u00a0» plus tôt`),
      body: say(
        `At the ${kept} that you keep a month, it is ${months} months away. Spending ${less} less on ${name} makes it ${sooner}.`,
        `À ${kept} gardés par mois, il vous faut ${months} mois. Avec ${less} de moins côté ${name.toLowerCase()}, il en faudrait ${sooner}.`,
      ),
    };
  }
  return undefined;
};
