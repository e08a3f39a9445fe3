import type { WriteRule } from '../records/writeRules';

/** An appointment without an `ownerUid` belongs to the author of the write. */
export const appointmentOwnerRule: WriteRule<'appointments'> = {
  prepareFields({ author, previous }, { ownerUid = previous?.ownerUid ?? null }) {
    return ownerUid === null ? { ownerUid: author.uid } : {};
  },
};
