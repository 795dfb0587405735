import { defineTexts } from '../../i18n/texts';

export const insightsTexts = defineTexts('insights', {
  title: ['Insights', 'Conseils'],
  emptyTitle: ['No advice yet', 'Aucun conseil pour l’instant'],
  empty: [
    'A card appears here each day, once there is recent spending to learn from.',
    'Un conseil s’ajoute ici chaque jour, dès qu’il y a des dépenses récentes à analyser.',
  ],
  today: ['Today', 'Aujourd’hui'],
  helpful: ['Helpful', 'Utile'],
  dismiss: ['Dismiss', 'Écarter'],
  dismissed: ['Dismissed', 'Écarté'],
  lessOften: ['You’ll see this kind of advice less often.', 'Ce genre de conseil reviendra moins souvent.'],
});
