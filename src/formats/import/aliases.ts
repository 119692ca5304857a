import { foldText } from '@/domain/text';

/** Reduces `text` to its letters and digits, without case or accents. */
export function getAliasKey(text: string): string {
  return foldText(text).replace(/[^a-z\d\u0370-\u1fff\u3040-\ud7ff]+/g, '');
}

/** Maps the key of each alias to its owner. Each value of `aliasLists` is comma-separated. */
export function indexAliases<Owner extends string>(
  aliasLists: Partial<Record<Owner, string>>,
): ReadonlyMap<string, Owner> {
  const entries = Object.entries(aliasLists) as [Owner, string][];
  return new Map(
    entries.flatMap(([owner, list]) => list.split(',').map((alias) => [getAliasKey(alias), owner])),
  );
}
