export function shareStandIn() {
  /** The paths handed to the share sheet. */
  const sent = [];
  return {
    sent,
    async send(path) {
      sent.push(path);
    },
  };
}
