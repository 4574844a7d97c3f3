import { defineModel } from './defineModel';

/** All that remains of a deleted account, so that its devices can learn of it. `_id` is a hash of the account's id. */
export interface DeletedAccountRecord {
  _id: string;
}

export const DeletedAccountModel = defineModel<DeletedAccountRecord>('deletedAccounts');
