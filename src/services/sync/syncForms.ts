import { z } from 'zod';
import {
  stripInvisibleCharacters,
  toFieldError,
} from '../../utils/fieldSchemas';
import { normalizePassphrase } from './cipher';

export const accountFormSchema = z.object({
  email: z
    .string()
    .overwrite(stripInvisibleCharacters)
    .trim()
    .toLowerCase()
    .regex(z.regexes.unicodeEmail, toFieldError('syncEmailInvalid')),
  password: z.string().min(1, toFieldError('syncPasswordRequired')),
});

export const passphraseFormSchema = z.object({
  passphrase: z.string().overwrite(normalizePassphrase),
  confirmation: z.string().overwrite(normalizePassphrase),
});

export const newPassphraseFormSchema = passphraseFormSchema
  .refine(form => form.passphrase.length >= 8, {
    ...toFieldError('syncPassphraseTooShort'),
    path: ['passphrase'],
  })
  .refine(form => form.passphrase === form.confirmation, {
    ...toFieldError('syncPassphraseMismatch'),
    path: ['confirmation'],
  });
