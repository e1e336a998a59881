import { create } from "zustand";

/**
 * The stand-ins' switches. One with `options` is a choice that starts at its first option; any
 * other is a flag. URL parameters set them too: `?offline&diskFull`.
 */
export const SWITCH_DEFINITIONS = [
  { group: "Phone", name: "offline", label: "Offline" },
  { group: "Phone", name: "diskFull", label: "Storage full" },
  { group: "Phone", name: "permissionDenied", label: "Permission denied" },
  { group: "Phone", name: "databaseFailure", label: "Database fails to open" },
  {
    group: "Cloud",
    name: "cloudAccount",
    label: "Account",
    options: ["default", "none", "different"],
  },
  {
    group: "Cloud",
    name: "cloudReply",
    label: "Reply",
    options: ["success", "refusal", "timeout", "full"],
  },
  { group: "Cloud", name: "emptyCloud", label: "Empty" },
  { group: "Cloud", name: "slowCloud", label: "Slow" },
  {
    group: "Store",
    name: "purchaseOutcome",
    label: "Outcome",
    options: ["success", "cancelled", "failed", "pending", "timeout"],
  },
  {
    group: "Store",
    name: "purchaseEvent",
    label: "Later event",
    options: ["none", "approved", "refunded"],
  },
  { group: "Store", name: "purchaseOwned", label: "Bought on another phone" },
  { group: "Store", name: "storeUnreachable", label: "Store unreachable" },
  { group: "Store", name: "slowStore", label: "Slow store" },
];

function readSwitches(urlParameters) {
  return Object.fromEntries(
    SWITCH_DEFINITIONS.map(({ name, options }) => [
      name,
      options ? (urlParameters.get(name) ?? options[0]) : urlParameters.has(name),
    ]),
  );
}

export const useSwitches = create(() => readSwitches(new URLSearchParams(window.location.search)));
