import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useIsModerator } from '@/lib/account/use-account';
import type { ReportTargetType, UserSummary } from '@/lib/api/generated/types.gen';
import { useUserId } from '@/lib/auth/session-store';
import { runWriteAction } from '@/lib/auth/write-action';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { confirmDecision } from '@/lib/reports/confirm-decision';
import { useBlockMember } from '@/lib/reports/use-blocks';
import { useHideContent } from '@/lib/reports/use-reports';

interface ContentMenuProps {
  targetType: ReportTargetType;
  targetId: string;
  author: UserSummary;
  isHidden: boolean;
  onEdit: () => void;
  /** Called once the author has confirmed. */
  onDelete: () => void;
}

/** The overflow menu of a review, post or comment. Its actions depend on who is looking. */
export function ContentMenu({
  targetType,
  targetId,
  author,
  isHidden,
  onEdit,
  onDelete,
}: ContentMenuProps) {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const isAuthor = useUserId() === author.id;
  const isModerator = useIsModerator();
  const blockMember = useBlockMember();
  const hideContent = useHideContent();
  // An id instead of a flag, so that the sheet closes if a list recycles this row.
  const [openTargetId, setOpenTargetId] = useState<string | null>(null);
  const title = t('menu.title', { targetType: t(`targetTypes.${targetType}`) });
  const noun = t(`targetNouns.${targetType}`);

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { noun }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('block.title', { name: author.nickname }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) blockMember.mutate(author);
  }

  async function confirmHide(): Promise<void> {
    if (await confirmDecision('remove', targetType)) hideContent.mutate({ targetType, targetId });
  }

  const actions: (SheetAction & { isOffered: boolean })[] = [
    { isOffered: isAuthor && !isHidden, label: t('menu.edit'), icon: Pencil, onPress: onEdit },
    {
      isOffered: isAuthor,
      label: t('common:actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmDelete,
    },
    {
      isOffered: !isAuthor && !isHidden,
      label: t('menu.report'),
      icon: Flag,
      onPress: () => navigation.navigate('Report', { targetType, targetId }),
    },
    {
      isOffered: !isAuthor && author.nickname !== null,
      label: t('menu.block', { name: author.nickname }),
      icon: Ban,
      onPress: confirmBlock,
    },
    {
      isOffered: isModerator && !isAuthor && !isHidden,
      label: t('menu.hide'),
      icon: EyeOff,
      isDestructive: true,
      onPress: confirmHide,
    },
  ];
  const offeredActions = actions
    .filter((action) => action.isOffered)
    .map((action) => ({ ...action, onPress: () => runWriteAction(action.onPress) }));
  if (offeredActions.length === 0) return null;

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        size={20}
        color="textSecondary"
        label={title}
        onPress={() => setOpenTargetId(targetId)}
      />
      <ActionSheet
        title={title}
        actions={offeredActions}
        isVisible={openTargetId === targetId}
        onClose={() => setOpenTargetId(null)}
      />
    </>
  );
}
