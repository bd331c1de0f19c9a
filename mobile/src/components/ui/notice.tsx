import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { type Tone, TONES } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { TextLink } from './text-link';

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  caution: TriangleAlert,
  danger: TriangleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  link?: { label: string; onPress: () => void };
  /** Shown below the message. */
  children?: ReactNode;
}

export function Notice({ tone = 'primary', icon, title, message, link, children }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      align="flex-start"
      gap="md"
      paddingHorizontal="lg"
      paddingVertical="md"
      style={{ borderRadius: RADIUS.card, backgroundColor: colors[background] }}
    >
      <Icon icon={icon ?? TONE_ICONS[tone] ?? Info} color={foreground} />
      <Column fill gap="xs">
        {title ? (
          <Text variant="label" weight="bold" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'hint' : 'label'} weight="regular" color={foreground}>
            {message}
          </Text>
        ) : null}
        {children}
        {link && (
          // The touch target extends into the padding.
          <Row style={{ marginTop: -SPACING.sm, marginBottom: -SPACING.md }}>
            <TextLink {...link} color={foreground} />
          </Row>
        )}
      </Column>
    </Row>
  );
}
