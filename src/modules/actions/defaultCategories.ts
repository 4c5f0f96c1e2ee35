/** The ids are fixed so that two devices create the same records. Icons are Ionicons base names. */
export const DEFAULT_CATEGORIES = [
  { id: 'eating-out', icon: 'cafe', color: 'orange' },
  { id: 'groceries', icon: 'basket', color: 'green' },
  { id: 'health', icon: 'medkit', color: 'rose' },
  { id: 'housing', icon: 'home', color: 'violet' },
  { id: 'leisure', icon: 'film', color: 'pink' },
  { id: 'transport', icon: 'bus', color: 'blue' },
  { id: 'utilities', icon: 'flash', color: 'amber' },
  { id: 'work', icon: 'briefcase', color: 'teal' },
] as const;

export type DefaultCategoryId = (typeof DEFAULT_CATEGORIES)[number]['id'];
