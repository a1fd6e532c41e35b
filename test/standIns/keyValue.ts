export function keyValueStandIn(texts = new Map()) {
  return {
    texts,
    getAllKeys: async () => [...texts.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, texts.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, text] of Object.entries(entries)) texts.set(key, text);
    },
    async removeMany(keys) {
      for (const key of keys) texts.delete(key);
    },
  };
}
