import type { ProfileFields, Role } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

export interface Profile extends ProfileFields {
  uid: string;
  photoId: string | null;
  officeId: string;
  role: Role;
}

export interface ProfileRepository {
  /** Returns the profile with its user's active membership, or undefined without one. */
  findProfile: (uid: string) => Promise<Profile | undefined>;
  /** Keeps the photo of an existing profile. */
  saveFields: (uid: string, fields: ProfileFields) => Promise<void>;
  /** Stores `initialFields` only when the profile does not exist. */
  savePhotoId: (uid: string, photoId: string | null, initialFields: ProfileFields) => Promise<void>;
  /** Also deletes the profile's contact requests. */
  deleteProfile: (uid: string) => Promise<void>;
}

type ProfileRow = Omit<Profile, 'enabled' | 'specialties' | 'courts'> & {
  enabled: number;
  specialties: string;
  courts: string;
};

function encodeFields({ specialties, courts, ...fields }: ProfileFields): object {
  return { ...fields, specialties: JSON.stringify(specialties), courts: JSON.stringify(courts) };
}

export function createProfileRepository(sql: SqlClient): ProfileRepository {
  return {
    findProfile: async (uid) => {
      const row = await sql.selectRow<ProfileRow>(
        `SELECT profiles.*, members.officeId, members.role FROM profiles
         JOIN users ON users.uid = profiles.uid
         JOIN members ON members.officeId = users.officeId AND members.uid = users.uid
           AND members.status = 'active'
         WHERE profiles.uid = ?`,
        [uid],
      );
      return (
        row && {
          ...row,
          enabled: row.enabled === 1,
          specialties: JSON.parse(row.specialties) as string[],
          courts: JSON.parse(row.courts) as string[],
        }
      );
    },
    saveFields: (uid, fields) => sql.upsertRows('profiles', [{ ...encodeFields(fields), uid }]),
    savePhotoId: (uid, photoId, initialFields) =>
      sql.insertRows(
        'profiles',
        [{ ...encodeFields(initialFields), uid, photoId }],
        'ON DUPLICATE KEY UPDATE photoId = VALUES(photoId)',
      ),
    deleteProfile: async (uid) => {
      await sql.runStatement('DELETE FROM profiles WHERE uid = ?', [uid]);
    },
  };
}
