import { useRoute } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-is-online';
import { getDependencies, type PhotoSource } from '@/lib/dependencies';
import { showErrorToast } from '@/lib/feedback/toast';
import { pickPhotosForRoute, takeRecoveredUris } from '@/lib/media/interrupted-pick';
import { savePickedPhoto } from '@/lib/media/local-photos';
import { setPendingPick } from '@/lib/media/pending-pick';
import { startUpload } from '@/lib/media/upload-photos';

interface PhotoPickerOptions {
  maxCount: number;
  onPicked: (photos: string[]) => void;
  extraActions?: SheetAction[];
}

/** The add-photo flow. Render `pickerElement`: it holds the source sheet and the settings hint. */
export function usePhotoPicker({ maxCount, onPicked, extraActions = [] }: PhotoPickerOptions) {
  const { t } = useTranslation('media');
  const { photoPicker, openSystemSettings } = getDependencies();
  const route = useRoute();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function addPhotos(uris: string[]): Promise<void> {
    if (uris.length === 0) return;
    // Some Android galleries ignore the selection limit.
    if (uris.length > maxCount) showErrorToast(t('overLimit', { count: maxCount }));
    const photos = await Promise.all(uris.slice(0, maxCount).map(savePickedPhoto));
    onPicked(photos);
    // Photos that are added offline upload when the form is submitted.
    if (isOnline) photos.forEach(startUpload);
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    const isGranted = await photoPicker.requestPermission(source);
    setDeniedSource(isGranted ? null : source);
    if (isGranted) await addPhotos(await pickPhotosForRoute(route, source, maxCount));
  }

  function showPickError(): void {
    showErrorToast(t('pickFailed'));
  }

  function selectSource(source: PhotoSource): void {
    setIsPicking(true);
    const pick = pickPhotos(source)
      .catch(showPickError)
      .finally(() => setIsPicking(false));
    setPendingPick(pick);
  }

  const addRecoveredPhotos = useEffectEvent(() => {
    addPhotos(takeRecoveredUris(route.key)).catch(showPickError);
  });
  useEffect(() => addRecoveredPhotos(), []);

  const pickerElement = (
    <>
      {deniedSource && (
        <Notice
          tone="caution"
          message={t(`denied.${deniedSource}`)}
          link={{ label: t('openSettings'), onPress: openSystemSettings }}
        />
      )}
      <ActionSheet
        title={t('sheetTitle')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: t('source.camera'), icon: Camera, onPress: () => selectSource('camera') },
          { label: t('source.library'), icon: Images, onPress: () => selectSource('library') },
          ...extraActions,
        ]}
      />
    </>
  );

  return { pickerElement, isPicking, openPicker: () => setIsSheetVisible(true) };
}
