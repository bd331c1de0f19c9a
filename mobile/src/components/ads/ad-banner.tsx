import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

interface AdBannerProps {
  illustration: number;
  title: string;
  message: string;
}

export function AdBanner({ illustration, title, message }: AdBannerProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <Row accessible gap="md" paddingHorizontal="lg" paddingVertical="md" style={styles.banner}>
      <Illustration source={illustration} size={40} isPlain />
      <Column fill>
        <Text variant="label" weight="bold">
          {title}
        </Text>
        <Text variant="hint" color="textSecondary">
          {message}
        </Text>
      </Column>
      <Badge tone="outline" label={t('ad.label')} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { borderRadius: RADIUS.card, backgroundColor: colors.backgroundInset },
}));
