import { createFakeBilling } from "../../test/fakeBilling";
import { useSwitches } from "./switches";

const STORE_DELAY_MS = 300;
const SLOW_STORE_DELAY_MS = 10_000;

/** The fake Billing, following the Store switches. */
export function createPreviewBilling() {
  const billing = createFakeBilling();
  const eventEmitters = { approved: billing.completePurchase, refunded: billing.revokePurchase };

  function applySwitches(switches, previousSwitches) {
    billing.configure({
      outcome: switches.purchaseOutcome,
      isOwned: switches.purchaseOwned,
      isReachable: !switches.storeUnreachable,
      delayMs: switches.slowStore ? SLOW_STORE_DELAY_MS : STORE_DELAY_MS,
    });
    if (switches.purchaseEvent !== previousSwitches?.purchaseEvent) {
      eventEmitters[switches.purchaseEvent]?.();
    }
  }
  applySwitches(useSwitches.getState());
  useSwitches.subscribe(applySwitches);
  return billing;
}
