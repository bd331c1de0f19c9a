import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Upload =
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; message: string }
  | { status: 'uploaded'; url: string; uploadedAt: number };

interface UploadState {
  uploadsByFileName: Record<string, Upload | undefined>;
}

export const useUploadStore = create<UploadState>()(
  persist((): UploadState => ({ uploadsByFileName: {} }), {
    name: 'uploads',
    storage: createJSONStorage(() => AsyncStorage),
    // A retry after a restart must send the same URLs, or its idempotency key is refused.
    partialize: ({ uploadsByFileName }) => ({
      uploadsByFileName: Object.fromEntries(
        Object.entries(uploadsByFileName).filter(([, upload]) => upload?.status === 'uploaded'),
      ),
    }),
    skipHydration: true,
  }),
);

export function setUpload(fileName: string, upload: Upload | undefined): void {
  useUploadStore.setState(({ uploadsByFileName }) => ({
    uploadsByFileName: { ...uploadsByFileName, [fileName]: upload },
  }));
}

export function useUpload(photo: string | null): Upload | undefined {
  return useUploadStore((state) => (photo === null ? undefined : state.uploadsByFileName[photo]));
}
