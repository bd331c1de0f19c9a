import { i18n } from '@/lib/i18n/i18n';
import { formatBarcode } from '@/lib/products/format-barcode';
import { formatPercent } from '@/lib/products/product-labels';
import { capitalizeFirstLetter } from '@/lib/text/capitalize-first-letter';
import { formatDate, formatDateTime } from '@/lib/text/format-date';
import { formatNumber } from '@/lib/text/format-number';

/** Maps a field's value, or the items of a list value, to user text. `values` is never empty. */
type Formatter = (values: string[]) => string[];

type LabelGroup =
  | 'dictionary:verdicts'
  | 'moderator:statuses'
  | 'products:categories'
  | 'products:lifeStages'
  | 'products:species';

function buildFormatter(formatValue: (value: string) => string): Formatter {
  return (values) => values.map(formatValue);
}

/** A value without a label is left out, so that a raw enum value never reaches the screen. */
function buildEnumFormatter(labelGroup: LabelGroup): Formatter {
  return (values) => {
    const labels: Record<string, string> = i18n.t(labelGroup, { returnObjects: true });
    return values.flatMap((value) => labels[value] ?? []);
  };
}

const formatTexts: Formatter = (values) => values;
const formatCounts = buildFormatter((value) => formatNumber(Number(value)));
const formatPercents = buildFormatter((value) => formatPercent(Number(value)));
const formatTimestamps = buildFormatter(formatDateTime);
const formatVerdicts = buildEnumFormatter('dictionary:verdicts');
const formatStatuses = buildEnumFormatter('moderator:statuses');
const formatBooleans = buildFormatter((value) =>
  i18n.t(value === 'true' ? 'moderator:changes.yes' : 'moderator:changes.no'),
);
const formatPhotos: Formatter = (urls) => [
  i18n.t('catalogue-requests:list.photoCount', { count: urls.length }),
];

/** The snapshot fields that are displayed, in display order. Ids are deliberately absent. */
export const FIELD_FORMATTERS = {
  title: formatTexts,
  brand: formatTexts,
  name: formatTexts,
  barcode: buildFormatter(formatBarcode),
  category: buildEnumFormatter('products:categories'),
  species: buildEnumFormatter('products:species'),
  lifeStage: buildEnumFormatter('products:lifeStages'),
  rawMaterials: formatTexts,
  protein: formatPercents,
  fat: formatPercents,
  fiber: formatPercents,
  ash: formatPercents,
  moisture: formatPercents,
  calcium: formatPercents,
  phosphorus: formatPercents,
  kcalPerKg: buildFormatter((kcal) =>
    i18n.t('moderator:changes.kcalPerKg', { kcal: Number(kcal) }),
  ),
  imageUrls: formatPhotos,
  aliases: formatTexts,
  verdictDog: formatVerdicts,
  verdictCat: formatVerdicts,
  summary: formatTexts,
  suspended: formatBooleans,
  reason: formatTexts,
  amountNote: formatTexts,
  symptoms: formatTexts,
  sourceUrl: formatTexts,
  illustration: buildFormatter((name) => capitalizeFirstLetter(name.replaceAll('-', ' '))),
  featured: formatBooleans,
  eventTitle: formatTexts,
  productName: formatTexts,
  conditions: formatTexts,
  slots: formatCounts,
  weekStart: buildFormatter(formatDate),
  applyUntil: formatTimestamps,
  announceAt: formatTimestamps,
  reviewDueDays: formatCounts,
  reviewDueAt: formatTimestamps,
  isPublished: formatBooleans,
  applicantCount: formatCounts,
  winnerCount: formatCounts,
  shelterName: formatTexts,
  shelterDescription: formatTexts,
  photoUrl: formatPhotos,
  goalPoints: formatCounts,
  endsAt: formatTimestamps,
  status: formatStatuses,
  hiddenReason: formatStatuses,
  reportStatus: formatStatuses,
  staffNote: formatTexts,
};
