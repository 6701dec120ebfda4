/** A possible additive in a tokenised text. Token indexes are inclusive. */
export interface Candidate {
  id: string;
  firstToken: number;
  lastToken: number;
  isNumber?: boolean;
  /** Set when the words are an additive only beside a class word, such as "colour" for "caramel". */
  requiredClass?: 'colourClass' | 'additiveClass';
}
