import Svg, { Circle, G, Path } from 'react-native-svg';

import { PawShape } from '@/components/ui/logo';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';
import type { FoodForm, ProductSpecies } from '@/lib/api/generated/types.gen';

/** SVG paths in a 100 × 100 view box. */
interface PackShape {
  bodyPath: string;
  /** Drawn over the body: a seal, a lid or a rim. */
  trimPath: string;
  trimColor: ColorName;
}

const BAG: PackShape = {
  bodyPath: 'M22 4h56l-2 13c6 22 7 48 6 74q0 5-5 5H23q-5 0-5-5c-1-26 0-52 6-74Z',
  trimPath: 'M22 4h56l-2 13H24ZM18 88h64v3q0 5-5 5H23q-5 0-5-5Z',
  trimColor: 'packShade',
};

const POUCH: PackShape = {
  bodyPath:
    'M21 10h58q4 0 4 4v8l-5 2 5 2-2 62q-31 10-62 0l-2-62 5-2-5-2v-8q0-4 4-4ZM44 16a2.5 2.5 0 0 0 0 5h12a2.5 2.5 0 0 0 0-5Z',
  trimPath: 'M17.1 29h65.8l-.1 3H17.2ZM18.6 76q31.4 18 62.8 0L81 88q-31 10-62 0Z',
  trimColor: 'packShade',
};

const CAN: PackShape = {
  bodyPath: 'M12 26h76v50a38 10 0 0 1-76 0Z',
  trimPath: 'M11 25a39 10 0 0 1 78 0a39 10 0 0 1-78 0ZM11 74a39 10 0 0 0 78 0v4a39 10 0 0 1-78 0Z',
  trimColor: 'packMetal',
};

const BOWL: PackShape = {
  bodyPath: 'M16 28a34 10 0 0 1 68 0l12 44a46 12 0 0 1-92 0Z',
  trimPath: 'M21 28a29 7 0 0 1 58 0a29 7 0 0 1-58 0Z',
  trimColor: 'packShade',
};

const SHAPES_BY_FOOD_FORM = { dry: BAG, semiMoist: POUCH, wet: CAN, unknown: BOWL };

const SPECIES_COLORS: Record<ProductSpecies, ColorName> = {
  dog: 'packDog',
  cat: 'packCat',
  both: 'packBoth',
};

interface FoodPackIllustrationProps {
  foodForm: FoodForm | 'unknown';
  species: ProductSpecies;
  size: number;
}

/** A plain pack for a food without a photo. It shows no meat, which would imply an ingredient. */
export function FoodPackIllustration({ foodForm, species, size }: FoodPackIllustrationProps) {
  const { colors } = useTheme();
  const { bodyPath, trimPath, trimColor } = SHAPES_BY_FOOD_FORM[foodForm];
  const bodyColor = colors[SPECIES_COLORS[species]];
  return (
    <Svg testID={`food-pack-${foodForm}`} width={size} height={size} viewBox="0 0 100 100">
      <Path d={bodyPath} fill={bodyColor} />
      <Path d={trimPath} fill={colors[trimColor]} />
      <Circle cx={50} cy={58} r={18} fill={colors.packLabel} />
      <G transform="translate(30 38) scale(0.4)">
        <PawShape color={bodyColor} />
      </G>
    </Svg>
  );
}
