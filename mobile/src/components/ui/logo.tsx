import { useTranslation } from 'react-i18next';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import { Row } from './layout';
import { Text } from './text';

const PAD_PATH =
  'M50 48c-7 0-10.5 5-13.5 9.5S29 63.5 29 69.5c0 5.5 4.5 8.5 9.5 8.5 4.5 0 7.5-2 11.5-2s7 2 11.5 2c5 0 9.5-3 9.5-8.5 0-6-4.5-7.5-7.5-12S57 48 50 48Z';

/** The paw on a rounded square, as in the app icon. */
export function LogoMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={colors.primary} />
      <PawShape color={colors.textOnPrimary} />
    </Svg>
  );
}

/** The tilted paw, centered in a 100 × 100 area of an enclosing `Svg`. */
export function PawShape({ color }: { color: string }) {
  return (
    <G fill={color} transform="rotate(20 50 50)">
      <Ellipse cx={26} cy={47} rx={6.5} ry={8.5} transform="rotate(-24 26 47)" />
      <Ellipse cx={40.5} cy={32} rx={7.2} ry={9.8} transform="rotate(-8 40.5 32)" />
      <Ellipse cx={59.5} cy={32} rx={7.2} ry={9.8} transform="rotate(8 59.5 32)" />
      <Ellipse cx={74} cy={47} rx={6.5} ry={8.5} transform="rotate(24 74 47)" />
      <Path d={PAD_PATH} />
    </G>
  );
}

/** The mark and the app's name. */
export function Logo() {
  const { t } = useTranslation('ui');
  return (
    <Row gap="sm">
      <LogoMark size={30} />
      <Text role="heading" variant="title" color="primary" allowFontScaling={false}>
        {t('appName')}
      </Text>
    </Row>
  );
}
