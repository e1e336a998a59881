import { AppError } from "@/domain/AppError";
import { getMetadata, setMetadata } from "@/repositories/metadata";

// The account that the local collection may be uploaded to without a question.
const LINKED_ACCOUNT_KEY = "linkedAccountId";

export function getLinkedAccount({ database }) {
  return database.runQuery((connection) => getMetadata(connection, LINKED_ACCOUNT_KEY));
}

export function linkAccount({ database }, accountId) {
  return database.runQuery((connection) => setMetadata(connection, LINKED_ACCOUNT_KEY, accountId));
}

/** Ends a run whose account was signed out or replaced after it began. */
export async function requireLinkedAccount(run) {
  if ((await run.cloudStore.getAccount()) !== (await getLinkedAccount(run))) {
    throw new AppError("cancelled", "The account changed during the run");
  }
}
