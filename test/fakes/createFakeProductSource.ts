export function createFakeProductSource() {
  return { fetchProduct: async () => ({ kind: 'notFound' as const }) };
}
