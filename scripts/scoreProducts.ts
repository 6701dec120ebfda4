import { createInterface } from 'node:readline';
import { z } from 'zod';
import { detectAllergens } from '../src/scoring/allergens/detectAllergens';
import { computeScore } from '../src/scoring/computeScore';
import { analyzeProduct } from '../src/scoring/findings/analyzeProduct';
import { parseProductResponse } from '../src/services/productSource/parseProductResponse';
import type { Product } from '../src/types/product';
import { PROFILES, type Profile } from '../src/types/score';
import { parseBarcode } from '../src/utils/barcode';

const lineSchema = z.object({
  host: z.enum(['food', 'beauty']),
  response: z.looseObject({ code: z.coerce.string().optional() }),
});

function parseProduct(line: string): Product {
  const { host, response } = lineSchema.parse(JSON.parse(line));
  const outcome = parseProductResponse(response, host);
  if (outcome.kind !== 'found') throw new Error(`response holds no product: its outcome is "${outcome.kind}"`);
  const code = response.code ?? '';
  return { ...outcome.product, barcode: parseBarcode(code) ?? code, status: 'found' };
}

function summarizeScore(product: Product, profile: Profile): object {
  const { score, level, factors } = computeScore(product, profile);
  return { score, level, factors: factors.map(({ rule: _rule, ...factor }) => factor) };
}

function summarizeProduct(product: Product): object {
  const { barcode, name, ingredientsText, nutriments } = product;
  const { additives, keywords } = analyzeProduct(product);
  const { contains, mayContain } = detectAllergens(product);
  return {
    barcode: barcode || undefined,
    name: name || undefined,
    ingredientsText,
    nutriments,
    additives,
    keywords,
    isPartial: PROFILES.some((profile) => computeScore(product, profile).isPartial),
    scores: Object.fromEntries(PROFILES.map((profile) => [profile, summarizeScore(product, profile)])),
    allergens: { contains: contains.map((id) => `en:${id}`), mayContain: mayContain.map((id) => `en:${id}`) },
  };
}

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  try {
    console.log(JSON.stringify(summarizeProduct(parseProduct(line))));
  } catch (error) {
    console.log(JSON.stringify({ error: error instanceof z.ZodError ? z.prettifyError(error) : String(error) }));
    process.exitCode = 1;
  }
});
