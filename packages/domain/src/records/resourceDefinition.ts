import type { z } from 'zod';
import type { MemberAccess, MemberFlag } from '../accounts';

export type Fields = Record<string, unknown>;

export type RecordMetadata = {
  id: string;
  createdAt: number;
  createdBy: string;
  deletedAt: number | null;
};

/** A record of any resource, for code that treats all resources alike. */
export type AnyRecord = RecordMetadata & Fields;

/** All that validation, access control, sync and storage know about a resource. */
export interface ResourceDefinition<Name extends string = string> {
  schema: z.ZodObject;
  /** Maps a field to the resource that it points at. A record is hidden while a parent is deleted. */
  parents?: Readonly<Record<string, Name>>;
  /** Like `parents`, but the record stays visible when the target is deleted. */
  references?: Readonly<Record<string, Name>>;
  /** Fields that hold a member's uid, or an array of uids. */
  memberFields?: readonly string[];
  /** Fields that cannot change after creation. */
  immutableFields?: readonly string[];
  /** Fields that only the server sets. A caller's value is ignored. */
  serverFields?: readonly string[];
  /** The flag that a member other than the owner needs for any record of the resource. */
  requiredFlag?: MemberFlag;
  /** A further read rule. It may depend only on `member` and on immutable fields of `record`. */
  canRead?: (member: MemberAccess, record: AnyRecord) => boolean;
}
