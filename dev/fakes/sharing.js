/** Records what was shared, and passes it to `onShare`. */
export function createFakeSharing(onShare) {
  const sharedItems = [];

  async function shareItem(item) {
    sharedItems.push(item);
    onShare?.(item);
  }

  return { sharedItems, shareText: (text) => shareItem({ text }) };
}
