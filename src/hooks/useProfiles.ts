import type { OwnProfile, ProfileFields, PublicProfile } from '@dosseh/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as profileApi from '../services/api/profileApi';
import { useAppStores } from './useAppStores';
import { useOfficeStores } from './useOfficeStores';

const PHOTO_SIDE_PIXELS = 640;

export interface ProfileActions {
  saveFields: (fields: ProfileFields) => Promise<void>;
  /** Resolves with false when the user picks nothing. */
  replacePhoto: () => Promise<boolean>;
  deletePhoto: () => Promise<void>;
}

export function usePublicProfile(uid: string): UseQueryResult<PublicProfile | null> {
  const { api } = useAppStores();
  return useQuery({
    queryKey: ['publicProfile', uid],
    queryFn: () => profileApi.findPublicProfile(api, uid),
  });
}

export function useOwnProfile(): UseQueryResult<OwnProfile> {
  const { api } = useAppStores();
  const { uid } = useOfficeStores();
  return useQuery({ queryKey: ['ownProfile', uid], queryFn: () => profileApi.getOwnProfile(api) });
}

export function useOwnPhotoUri({ photoUrl }: OwnProfile): string | null {
  const stores = useAppStores();
  const query = useQuery({
    queryKey: ['ownPhoto', photoUrl],
    queryFn: () => profileApi.getOwnPhoto(stores),
    enabled: photoUrl !== null,
  });
  return query.data ?? null;
}

export function useProfileActions(): ProfileActions {
  const { api, services, queryClient } = useAppStores();
  const { uid } = useOfficeStores();
  const { pickers, images, temporaryFiles } = services;

  async function publishResult(request: Promise<OwnProfile>): Promise<void> {
    queryClient.setQueryData(['ownProfile', uid], await request);
  }

  return {
    saveFields: (fields) => publishResult(profileApi.saveProfile(api, uid, fields)),
    replacePhoto: async () => {
      const [pickedUri] = await pickers.pickPhotos(1);
      if (pickedUri === undefined) return false;
      // Encoding again drops the EXIF data, which may hold the place where the photo was taken.
      const uri = await images
        .encodeJpeg(pickedUri, { maxSidePixels: PHOTO_SIDE_PIXELS })
        .finally(() => temporaryFiles.deleteFile(pickedUri));
      await publishResult(
        profileApi.uploadPhoto({ services, api }, uid, uri).finally(() => temporaryFiles.deleteFile(uri)),
      );
      return true;
    },
    deletePhoto: () => publishResult(profileApi.deletePhoto(api, uid)),
  };
}
