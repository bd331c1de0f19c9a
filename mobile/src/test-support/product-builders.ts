import type {
  NutrientRow,
  ProductAllergen,
  ProductDetail,
  ProductPage,
  ProductSummary,
} from '@/lib/api/generated/types.gen';

const NO_NUTRIENT_VALUES = {
  protein: null,
  fat: null,
  fiber: null,
  ash: null,
  moisture: null,
  calcium: null,
  phosphorus: null,
};

export function buildProductSummary(overrides: Partial<ProductSummary> = {}): ProductSummary {
  return {
    id: '1',
    name: 'Salmon & Sweet Potato Adult',
    brand: 'Northpaw',
    category: 'food',
    species: 'dog',
    lifeStage: 'adult',
    foodForm: 'dry',
    imageUrls: [],
    avgRating: 0,
    reviewCount: 0,
    allergens: [],
    hasUnknownAllergens: false,
    ...overrides,
  };
}

export function buildProductPage(items: ProductSummary[]): ProductPage {
  return { items, nextPage: null, totalCount: items.length };
}

export function buildProductAllergen(overrides: Partial<ProductAllergen> = {}): ProductAllergen {
  return {
    allergen: 'chicken',
    status: 'contains',
    rawMaterial: 'Chicken fat',
    rawMaterialIndex: 2,
    ...overrides,
  };
}

export function buildNutrientRow(overrides: Partial<NutrientRow> = {}): NutrientRow {
  return {
    nutrient: 'protein',
    dryMatterPercent: 26.7,
    minimumPercent: 18,
    maximumPercent: null,
    verdict: 'meets',
    exceedsMaximum: false,
    ...overrides,
  };
}

export function buildProductDetail(overrides: Partial<ProductDetail> = {}): ProductDetail {
  return {
    ...buildProductSummary(),
    barcode: null,
    rawMaterials: ['Salmon', 'Sweet potato'],
    glossaryEntries: [{ name: 'Salmon', role: 'Named fish', explanation: 'An oily fish.' }, null],
    analysis: { ...NO_NUTRIENT_VALUES, protein: 24, fat: 14, fiber: 4, ash: 7, moisture: 10 },
    kcalPerKg: null,
    nutrition: {
      dryMatterPercents: { ...NO_NUTRIENT_VALUES, protein: 26.7, fat: 15.6, fiber: 4.4, ash: 7.8 },
      gramsPer100Kcal: { ...NO_NUTRIENT_VALUES, protein: 6.9, fat: 4, fiber: 1.2, ash: 2 },
      carbohydrate: { asFedPercent: 41, dryMatterPercent: 45.6, gramsPer100Kcal: 11.8 },
      energy: { kcalPerKg: 3465, isEstimated: true },
      composition: {
        protein: 26.7,
        fat: 15.6,
        carbohydrate: 45.6,
        fiber: 4.4,
        ash: 7.8,
        isAshAssumed: false,
      },
    },
    aafcoProfiles: [{ species: 'dog', lifeStage: 'adult', nutrientRows: [buildNutrientRow()] }],
    ratingDistribution: [5, 4, 3, 2, 1].map((rating) => ({ rating, count: 0 })),
    keywords: [],
    source: 'import',
    version: 1,
    updatedAt: '2025-01-06T09:00:00Z',
    ...overrides,
  };
}
