import { defineTexts } from '../../i18n/texts';

export const insightsTexts = defineTexts('insights', {
  title: ['Insights', 'Conseils'],
  emptyTitle: ['No advice yet', 'Aucun conseil pour l’instant'],
  empty: [
    'A card appears here each day, once there are transactions to learn from.',
    'Un conseil s’ajoute ici chaque jour, dès qu’il y a des transactions à analyser.',
  ],
  advice: ['Advice', 'Conseil'],
  seeAll: ['See all', 'Tout voir'],
  addStatements: ['Add statements', 'Ajouter des relevés'],
  listedBelow: ['Listed below', 'Détail ci-dessous'],
  changedSince: ['Changed since this card', 'Modifié depuis ce conseil'],
  today: ['Today', 'Aujourd’hui'],
  helpful: ['Helpful', 'Utile'],
  dismiss: ['Dismiss', 'Écarter'],
  dismissed: ['Dismissed', 'Écarté'],
  lessOften: ['You’ll see this advice less often.', 'Ce conseil reviendra moins souvent.'],
});
