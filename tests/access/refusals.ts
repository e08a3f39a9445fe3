// Each constant maps a caller to the status that refuses it. Every other caller gets the row's success status.
// They restate the access table of docs/accounts.md and import no guard or access function on purpose.

export const ANYONE = {};
export const SESSIONS = { visitor: 401, removedMember: 401, client: 401, otherClient: 401 };
export const USERS = { ...SESSIONS, newMobile: 409 };
export const MEMBERS = { ...SESSIONS, newMobile: 403, invitee: 403 };

/** Spread into a row that the subscription gate closes. */
export const SUBSCRIBED = { expiredOwner: 402 };

export function refuseColleagues(status) {
  return {
    lawyer: status,
    lawyerWithoutFlags: status,
    unassignedLawyer: status,
    secretary: status,
    secretaryWithFees: status,
  };
}

export const OWNERS = { ...MEMBERS, ...refuseColleagues(409) };

/** For a request that names a record or a member of the office. */
export const THIS_OWNER = { ...OWNERS, otherOwner: 404 };

export const CLIENTS = {
  ...refuseColleagues(401),
  visitor: 401,
  newMobile: 401,
  invitee: 401,
  removedMember: 401,
  otherOwner: 401,
  owner: 401,
  expiredOwner: 401,
};

export const OFFICE_DATA = {};
export const CASE_DATA = { unassignedLawyer: 403 };
export const FEE_DATA = { ...CASE_DATA, lawyerWithoutFlags: 403, secretary: 403 };
export const NOTE_DATA = { ...FEE_DATA, secretaryWithFees: 403 };
