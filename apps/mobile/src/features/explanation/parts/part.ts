import type { Explanation } from '@savings-rate/domain/rate/schema';

/** What each card of the explanation is given. A card with nothing to say draws nothing. */
export interface PartProps {
  explanation: Explanation;
  /** Opens the transactions behind a figure. */
  onOpen: (figure: string) => void;
}
