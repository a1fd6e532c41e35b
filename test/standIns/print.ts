export function printStandIn() {
  const jobs = [];
  return {
    jobs,
    async open(path, isLandscape) {
      jobs.push({ path, isLandscape });
    },
  };
}
