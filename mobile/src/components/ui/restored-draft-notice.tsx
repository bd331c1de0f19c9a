import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { requestConfirmation } from '@/lib/feedback/confirmation';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { TextLink } from './text-link';

/** Says that a form opened with a saved draft, and offers to discard it. */
export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Row gap="sm" paddingHorizontal="md" style={styles.notice}>
      <Icon icon={FilePen} size={18} color="primary" />
      <Text variant="label" weight="regular" color="primary" fill>
        {t('draft.restored')}
      </Text>
      <TextLink label={t('draft.discard')} onPress={confirmDiscard} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  notice: { borderRadius: RADIUS.control, backgroundColor: colors.primaryTint },
}));
