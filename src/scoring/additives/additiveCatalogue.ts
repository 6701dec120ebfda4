import type { AdditiveTexts } from '../../types/ingredientRule';
import additiveFunctions from '../ruleTable/additiveFunctions.json';
import { formatAdditiveCode, getAdditiveId } from './additiveTags';

interface AdditiveDescription {
  code?: string;
  name: string;
  function?: string;
}

let functionKeysById: Map<string, string> | undefined;

function getFunctionKey(id: string): string | undefined {
  functionKeysById ??= new Map(
    Object.entries(additiveFunctions).flatMap(([functionKey, ids]) =>
      ids.split(' ').map((memberId) => [memberId, functionKey] as const),
    ),
  );
  return functionKeysById.get(id);
}

export function isCataloguedAdditive(id: string): boolean {
  return getFunctionKey(id) !== undefined;
}

/** The id under which the catalogue describes `tag`: its own, or its parent's for a subtype without an entry. */
export function findCatalogueId(tag: string): string | undefined {
  const code = formatAdditiveCode(tag)?.toLowerCase();
  return (code ? [code, code.replace(/[a-j]$/, '')] : [getAdditiveId(tag)]).find(isCataloguedAdditive);
}

/** An additive outside the catalogue is named by its code, or else by the words of its tag. */
export function describeAdditive(tag: string, texts: AdditiveTexts): AdditiveDescription {
  const id = findCatalogueId(tag) ?? '';
  const code = formatAdditiveCode(tag);
  return {
    code,
    name: texts.names[id] ?? code ?? getAdditiveId(tag).replaceAll('-', ' '),
    function: texts.functions[getFunctionKey(id) ?? ''],
  };
}
