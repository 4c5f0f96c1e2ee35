/** Maps the icon and colour keys that records store to what is drawn. */
import type { IconName } from '../components/primitives/Icon';
import type { Category, Stream } from '../modules/records/types';
import type { ColorName } from './palette';

export const CATEGORY_ICONS = [
  'pricetag',
  'basket',
  'cafe',
  'restaurant',
  'bus',
  'car',
  'home',
  'flash',
  'wifi',
  'medkit',
  'barbell',
  'film',
  'briefcase',
  'school',
  'shirt',
  'gift',
  'paw',
  'airplane',
] as const;

export const CATEGORY_COLORS = {
  violet: 'brandText',
  blue: 'emergency',
  teal: 'teal',
  green: 'positive',
  amber: 'tax',
  orange: 'orange',
  rose: 'rose',
  pink: 'bill',
  slate: 'foregroundMuted',
} satisfies Record<string, ColorName>;

export interface RecordStyle {
  icon: IconName;
  iconColor: ColorName;
}

/** `category` is undefined for an uncategorised expense. */
export function getCategoryStyle(
  category: Pick<Category, 'icon' | 'color'> | undefined,
): RecordStyle {
  const icon = CATEGORY_ICONS.find(name => name === category?.icon) ?? 'pricetag';
  const colors: Partial<Record<string, ColorName>> = CATEGORY_COLORS;
  return {
    icon: `${icon}-outline`,
    iconColor: colors[category?.color ?? 'slate'] ?? 'foregroundMuted',
  };
}

export const STREAM_ICONS = [
  'briefcase',
  'laptop',
  'brush',
  'camera',
  'musical-notes',
  'school',
  'bicycle',
  'car',
  'storefront',
  'construct',
  'people',
  'home',
] as const;

export function getStreamIcon({ icon }: Pick<Stream, 'icon'>): IconName {
  return `${STREAM_ICONS.find(name => name === icon) ?? STREAM_ICONS[0]}-outline`;
}
