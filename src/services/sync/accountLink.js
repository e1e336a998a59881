import { getMetadata, setMetadata } from "@/repositories/metadata";

// The account that the local collection may be uploaded to without a question.
const LINKED_ACCOUNT_KEY = "linkedAccountId";

export function getLinkedAccount({ database }) {
  return database.runQuery((connection) => getMetadata(connection, LINKED_ACCOUNT_KEY));
}

export function linkAccount({ database }, accountId) {
  return database.runQuery((connection) => setMetadata(connection, LINKED_ACCOUNT_KEY, accountId));
}
