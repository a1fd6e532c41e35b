export function filesStandIn(contents = new Map(), folder = '/documents') {
  return {
    contents,
    async write(path, bytes) {
      if (contents.has(path)) throw new Error(`${path} is in use`);
      contents.set(path, bytes);
    },
    async read(path) {
      if (!contents.has(path)) throw new Error(`No file at ${path}`);
      return contents.get(path);
    },
    async remove(path) {
      contents.delete(path);
    },
    list: async under =>
      [...contents.keys()].filter(path => path.startsWith(`${under}/`)),
    uri: async path => `file://${folder}/${path}`,
  };
}
