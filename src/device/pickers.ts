import type {ComponentType} from 'react';
import type {LocalFile} from './files';

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  date: Date;
  minimumDate?: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange: (date: Date) => void;
}

/** The platform's inline date wheel, in the phone's time zone. */
export type DatePicker = ComponentType<DatePickerProps>;

export class PermissionDeniedError extends Error {}

export interface PhotoPicker {
  /** Resolves with a JPEG, or null if cancelled. Rejects with PermissionDeniedError. */
  pickPhoto(source: 'camera' | 'library'): Promise<LocalFile | null>;
}

export interface DocumentPicker {
  /** Resolves with a temporary copy of the chosen file, or null if cancelled. */
  pickDocument(): Promise<LocalFile | null>;
}
