/** What users read after a purchase or a restore that did not grant premium. */
export const STORE_MESSAGES = {
  cancelled: "Purchase cancelled. You haven't been charged.",
  refused: 'The store declined the purchase. Check your payment method, then try again.',
  nothingToRestore: 'Nothing to restore. This store account has no active subscription.',
  unsaved: "Your purchase went through, but Togs couldn't save it. Free up some space, then restore it.",
  unreachable: "Couldn't reach the store. Check your connection, then try again.",
};
