import * as z from 'zod';
import { idSchema, instantSchema, languageSchema, pointSchema } from './common';
import { emailField, requiredTextField } from './fields';

export const AUDIENCES = ['boater', 'tourist', 'river_user'] as const;
export const audienceSchema = z.enum(AUDIENCES);
export type Audience = z.infer<typeof audienceSchema>;

const roleSchema = z.enum(['boater', 'business', 'moderator']);
const chosenRoleSchema = roleSchema.exclude(['moderator']);

export const dockSchema = pointSchema.extend({ name: requiredTextField(80) });
export type Dock = z.infer<typeof dockSchema>;

/** `name` is the one that the blocker saw, which for a seller may be a business's. */
const blockedUserSchema = z.object({ id: idSchema, name: z.string() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;
export const blockInputSchema = z.object({ name: requiredTextField(80) });

/** The account as its own user sees it. Others only ever see a display name. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  language: languageSchema,
  audience: audienceSchema.nullable(),
  dock: dockSchema.nullable(),
  blocked: z.array(blockedUserSchema).default([]),
  createdAt: instantSchema,
  /** Null for an account made through the API without `acceptsTerms`. */
  termsAcceptedAt: instantSchema.nullable().default(null),
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

const passwordField = z.string().min(8, 'password_too_short').max(200);
const knownPasswordField = z.string().min(1, 'required').max(200);
const displayNameField = requiredTextField(60);
const acceptanceField = z.literal(true, 'terms_not_accepted');

export const signInSchema = z.object({ email: emailField, password: knownPasswordField });
export type SignInInput = z.output<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailField,
  password: passwordField,
  displayName: displayNameField,
  role: chosenRoleSchema.default('boater'),
  language: languageSchema.default('es'),
  audience: audienceSchema.nullable().default(null),
  dock: dockSchema.nullable().default(null),
  acceptsTerms: acceptanceField.optional(),
});
export type SignUpInput = z.output<typeof signUpSchema>;

/** A person must accept the terms. Only a program may leave the field out. */
export const signUpFormSchema = signUpSchema.extend({ acceptsTerms: acceptanceField });

export const userChangesSchema = z
  .object({
    displayName: displayNameField,
    role: chosenRoleSchema,
    language: languageSchema,
    audience: audienceSchema.nullable(),
    dock: dockSchema.nullable(),
  })
  .partial();
export type UserChanges = z.output<typeof userChangesSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const passwordChangeSchema = z.object({ currentPassword: knownPasswordField, newPassword: passwordField });
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const resetRequestSchema = z.object({ email: emailField });

export const passwordResetSchema = z.object({
  email: emailField,
  code: requiredTextField(40),
  newPassword: passwordField,
});
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const DELETION_WORDS = { es: 'ELIMINAR', en: 'DELETE' };

export const deletionRequestSchema = z.object({
  confirmation: requiredTextField(40)
    .toUpperCase()
    .refine((word) => Object.values(DELETION_WORDS).includes(word), 'wrong_confirmation'),
});

export const deletionStatusSchema = z.object({
  deleted: z.boolean(),
  /** False for an account that is only unknown, as after a start on the wrong database. */
  recorded: z.boolean().default(false),
});
export type DeletionStatus = z.infer<typeof deletionStatusSchema>;

const exportedRecords = z.array(z.record(z.string(), z.unknown()));

export const accountExportSchema = z.object({
  exportedAt: instantSchema,
  account: userSchema,
  businesses: exportedRecords,
  listings: exportedRecords,
  reviews: exportedRecords,
  replies: exportedRecords,
  trips: exportedRecords,
  boats: exportedRecords,
  documents: exportedRecords,
  favorites: exportedRecords,
  reports: exportedRecords,
  claims: exportedRecords,
  photoUrls: z.array(z.string()),
});
export type AccountExport = z.infer<typeof accountExportSchema>;
