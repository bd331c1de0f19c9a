import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { startUpload } from '@/lib/media/upload-photos';
import { useUploadStore } from '@/lib/media/upload-store';

export function UploadFailureNotice({ photos }: { photos: string[] }) {
  const { t } = useTranslation('media');
  const uploadsByFileName = useUploadStore((state) => state.uploadsByFileName);
  const failures = photos.flatMap((photo) => {
    const upload = uploadsByFileName[photo];
    return upload?.status === 'failed' ? [{ photo, message: upload.message }] : [];
  });
  if (failures.length === 0) return null;
  return (
    <Notice
      tone="danger"
      title={t('uploadFailed', { count: failures.length })}
      message={failures[0]?.message}
      link={{
        label: t('retryUpload'),
        onPress: () => failures.forEach(({ photo }) => startUpload(photo)),
      }}
    />
  );
}
