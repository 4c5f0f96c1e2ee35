export const LEGAL_DOCUMENT_IDS = ['terms', 'privacy'] as const;

export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export const LEGAL_ICONS = {
  terms: 'document-text-outline',
  privacy: 'shield-checkmark-outline',
} as const;
