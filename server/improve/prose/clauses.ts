/** Where one statement ends and another starts within a sentence. */
const CLAUSE_BREAK = /; |,? (?:but|although|however)\b|, (?=with )/;
/** List items that were run together: "No waterVault toilet", or "No water Vault toilet". */
const JOINED_ITEMS = /(?<=[a-z]{4})(?=[A-Z\d])| (?=No [a-z]|Vault [a-z])/;

/** "No", at most four words earlier, or opening a list that ends in "or". */
const DENIED_BEFORE = /\b(no|not|without)( [\w-]+){0,4} $|\bno [\w ,]+ n?or (\w+ )?$/i;
const DENIED_AFTER = /\b(not|never) (available|allowed|permitted|provided)|prohibited/i;
const CLOSED = /\bclosed\b|^prohibited/i;

export function clausesOf(sentences: string[]): string[] {
  return sentences
    .flatMap((sentence) => sentence.split(CLAUSE_BREAK))
    .flatMap((clause) => clause.split(JOINED_ITEMS));
}

/** Whether the clause names the thing only to say that it is absent, shut or forbidden. */
export function denies(clause: string, thing: RegExp): boolean {
  const index = clause.search(thing);
  if (index < 0) return false;
  const [before, after] = [clause.slice(0, index), clause.slice(index)];
  return DENIED_BEFORE.test(before) || DENIED_AFTER.test(after) || CLOSED.test(clause);
}

export function affirms(clause: string, thing: RegExp): boolean {
  return thing.test(clause) && !denies(clause, thing);
}
