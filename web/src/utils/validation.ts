import {string} from 'yup';

export const emailSchema = string()
  .trim()
  .required('Enter an e-mail address.')
  .matches(/^\S+@\S+\.\S+$/, {
    message: 'Enter a valid e-mail address.',
    excludeEmptyString: true,
  })
  .max(254, 'Use at most 254 characters.');

export const nameSchema = string()
  .trim()
  .required('Enter a name.')
  .max(200, 'Use at most 200 characters.');

export const newPasswordSchema = string()
  .required('Use at least 8 characters.')
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');
