import type {ComponentType} from 'react';
import type {LocalFile} from './files';

export type HapticFeedback = 'success' | 'warning' | 'error' | 'selection';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface Localization {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  getTimeZone(): string;
  getCurrency(): string;
}

export interface NetworkMonitor {
  /** A hint that a retry may succeed; it does not prove that the server is reachable. */
  onChange(handler: () => void): () => void;
}

export interface PdfViewProps {
  uri: string;
  onError: (error: unknown) => void;
}

/** Fills its parent. */
export type PdfView = ComponentType<PdfViewProps>;

/**
 * Both methods also resolve when the user dismisses the sheet. On Android, the
 * receiving app may read a shared file after `shareFile` has resolved.
 */
export interface ShareSheet {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string, title: string): Promise<void>;
}

export interface SplashScreen {
  hide(): Promise<void>;
}
