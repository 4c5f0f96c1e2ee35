import { z } from 'zod';

const requiredSettingSchema = z.string().trim().min(1);

const settingsSchema = z.object({
  FIREBASE_API_KEY: requiredSettingSchema,
  FIREBASE_PROJECT_ID: requiredSettingSchema,
});

export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
}

/** Throws an error that names every missing setting. */
export function parseFirebaseConfig(
  settings: Record<keyof z.infer<typeof settingsSchema>, string | undefined>,
): FirebaseConfig {
  const result = settingsSchema.safeParse(settings);
  if (!result.success) {
    const missingNames = result.error.issues.map(issue => issue.path.join('.')).join(', ');
    throw new Error(`Missing Firebase settings: ${missingNames}. Set them in .env and rebuild.`);
  }
  return { apiKey: result.data.FIREBASE_API_KEY, projectId: result.data.FIREBASE_PROJECT_ID };
}
